/** Returns `text` with `word` at `offset`, separated by spaces from adjacent words. */
export function insertWord(text, offset, word) {
  const prefix = text.slice(0, offset);
  const suffix = text.slice(offset);
  const leadingSpace = /[^\s([]$/.test(prefix) ? ' ' : '';
  const trailingSpace = /^[^\s.,;:!?)\]]/.test(suffix) ? ' ' : '';
  return `${prefix}${leadingSpace}${word}${trailingSpace}${suffix}`;
}
