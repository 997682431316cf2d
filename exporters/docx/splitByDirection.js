import { hasRtlCharacter } from '../layout/textDirection';

/**
 * Splits `text` into `{ text, isRtl }` parts, because Word takes the direction from a property of
 * each run and not from its characters. Spaces and punctuation between two words of one direction
 * take that direction, and otherwise the paragraph's.
 */
export function splitByDirection(text, isParagraphRtl) {
  if (!isParagraphRtl && !hasRtlCharacter(text)) {
    return [{ text, isRtl: false }];
  }
  // split() puts the captured words at the odd indexes.
  const tokens = text.split(/([\p{L}\p{M}\p{N}]+)/u);
  const wordDirections = getWordDirections(tokens, isParagraphRtl);
  const isWordRtl = (index) => wordDirections.get(index) ?? isParagraphRtl;
  const isSeparatorRtl = (index) =>
    isWordRtl(index - 1) === isWordRtl(index + 1) ? isWordRtl(index - 1) : isParagraphRtl;

  const parts = [];
  for (const [index, token] of tokens.entries()) {
    const isRtl = wordDirections.get(index) ?? isSeparatorRtl(index);
    if (parts.at(-1)?.isRtl === isRtl) {
      parts.at(-1).text += token;
    } else if (token !== '') {
      parts.push({ text: token, isRtl });
    }
  }
  return parts;
}

/** Maps the index of each word to whether it is right-to-left. A number follows the word before it. */
function getWordDirections(tokens, isParagraphRtl) {
  const directions = new Map();
  let isRtl = isParagraphRtl;
  for (let index = 1; index < tokens.length; index += 2) {
    isRtl = /^\d+$/.test(tokens[index]) ? isRtl : hasRtlCharacter(tokens[index]);
    directions.set(index, isRtl);
  }
  return directions;
}
