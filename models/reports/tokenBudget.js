import { splitIntoVolumes } from '../../utils/splitIntoVolumes';

const LATIN_CHARACTERS_PER_TOKEN = 3;

// A fragment ends after a sentence, otherwise after a word or photo ID, otherwise at any code point.
const FRAGMENT_PATTERN =
  /[\s\S]{1,300}(?:$|[\n。！？]|[.!?] )|[\s\S]{1,300}(?![\w-])|[\s\S]{1,300}/gu;

/**
 * Returns a high estimate of the tokens in `text`, since the summarizer exposes no tokenizer. Digits,
 * punctuation and all characters outside ASCII count as one token each.
 */
export function estimateTokenCount(text) {
  const otherLength = text.replace(/[A-Za-z ]+/g, '').length;
  return otherLength + Math.ceil((text.length - otherLength) / LATIN_CHARACTERS_PER_TOKEN);
}

/**
 * Joins consecutive `texts` with `separator` into chunks of at most `maxTokenCount` tokens. No text
 * may exceed that count alone.
 */
export function joinByTokenCount(texts, separator, maxTokenCount) {
  // splitIntoVolumes only sums and compares byteCount, so any unit works.
  const items = texts.map((text) => ({ text, byteCount: estimateTokenCount(text + separator) }));
  return splitIntoVolumes(items, maxTokenCount).map((chunkItems) =>
    chunkItems.map((item) => item.text).join(separator),
  );
}

/** Splits `text` into one or more chunks of at most `maxTokenCount` tokens that concatenate to it. */
export function splitByTokenCount(text, maxTokenCount) {
  return estimateTokenCount(text) <= maxTokenCount
    ? [text]
    : joinByTokenCount(text.match(FRAGMENT_PATTERN), '', maxTokenCount);
}
