import { createYielder } from './createYielder';

const TOKENS_PER_YIELD = 20_000;

/**
 * Returns whether the JSON `text` has more than `maxValueCount` values, or more than
 * `maxContainerCount` arrays and objects. JSON.parse needs up to 100 bytes of memory for each.
 */
export async function exceedsJsonLimits(text, { maxValueCount, maxContainerCount }, signal) {
  const yieldIfDue = createYielder(signal);
  const tokenPattern = /["[{,]/g;
  let valueCount = 0;
  let containerCount = 0;
  for (let tokenCount = 1; tokenPattern.test(text); tokenCount += 1) {
    const token = text[tokenPattern.lastIndex - 1];
    if (token === '"') {
      tokenPattern.lastIndex = findStringEnd(text, tokenPattern.lastIndex);
    } else {
      // Each value follows an opening bracket or a comma.
      valueCount += 1;
      containerCount += token === ',' ? 0 : 1;
    }
    if (valueCount > maxValueCount || containerCount > maxContainerCount) {
      return true;
    }
    if (tokenCount % TOKENS_PER_YIELD === 0) {
      await yieldIfDue();
    }
  }
  return false;
}

/** Returns the index after the quote that closes the string whose content begins at `startIndex`. */
function findStringEnd(text, startIndex) {
  let quoteIndex = text.indexOf('"', startIndex);
  while (quoteIndex !== -1 && isEscaped(text, quoteIndex)) {
    quoteIndex = text.indexOf('"', quoteIndex + 1);
  }
  return quoteIndex === -1 ? text.length : quoteIndex + 1;
}

function isEscaped(text, index) {
  let backslashCount = 0;
  while (text[index - 1 - backslashCount] === '\\') {
    backslashCount += 1;
  }
  return backslashCount % 2 === 1;
}
