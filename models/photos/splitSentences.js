// Latin punctuation ends a sentence only before a space or a bracket, so "3.5 bar" stays whole.
const TERMINATOR_PATTERN = /[.!?؟।]["')”’]{0,3}(?:\s+|(?=\(?\[))|[。！？]\s*/g;
const LEADING_BRACKET_PATTERN = /^\(?\[/;
const CONTINUATION_PATTERN = /^(?:\(?\[[^\]]*\]\)?\s*)?[\p{Ll}\d,;]/u;

// These also match some whole words, which only leaves two sentences undivided.
const ABBREVIATION_PATTERNS = [
  // One letter, as in "U.S." and "e.g.", or a short capitalized word, as in "Dr." and "Bldg."
  /^(?:\p{L}|\p{Lu}\p{Ll}{1,4})$/u,
  // No vowel, as in "ft." and "bzw."
  /^[b-df-hj-np-tv-xz]+$/i,
  /^(?:approx|ca|dia|elec|equip|est|etc|excl|ext|fig|incl|int|max|mech|min|no|ref|req|temp|typ)$/i,
];

// The number of characters on each side of a terminator that decide whether it ends a sentence.
const CONTEXT_LENGTH = 24;

/** Splits `line` into sentences that concatenate to `line`. It does not split after an abbreviation. */
export function splitSentences(line) {
  const sentences = [];
  let start = 0;
  for (const match of line.matchAll(TERMINATOR_PATTERN)) {
    const end = match.index + match[0].length;
    const prefix = line.slice(Math.max(start, match.index - CONTEXT_LENGTH), match.index);
    const suffix = line.slice(end, end + CONTEXT_LENGTH);
    if (suffix !== '' && (!match[0].startsWith('.') || isFullStop(prefix, suffix))) {
      sentences.push(line.slice(start, end));
      start = end;
    }
  }
  return [...sentences, line.slice(start)];
}

/** Returns whether the period between `prefix` and `suffix` ends a sentence. */
function isFullStop(prefix, suffix) {
  if (/\]\)?$/.test(prefix)) {
    return true;
  }
  const lastWord = prefix.split(/[^\p{L}\d]/u).at(-1);
  const isAbbreviation = ABBREVIATION_PATTERNS.some((pattern) => pattern.test(lastWord));
  const isContinued = CONTINUATION_PATTERN.test(suffix);
  // A reference after a period suggests a full stop, so only both signs together refute it.
  return LEADING_BRACKET_PATTERN.test(suffix)
    ? !(isAbbreviation && isContinued)
    : !(isAbbreviation || isContinued);
}
