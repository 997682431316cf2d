// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u0652]|[\u00ad\u200b-\u200f]|\ufe0f/g;

/** Characters that Unicode normalization does not reduce to what a user types for them. */
const EQUIVALENTS = Object.fromEntries(
  [
    ['‘’‚‛′ʼ´`', "'"],
    ['“”„‟″«»', '"'],
    ['‐‑‒–—―−', '-'],
    ['⁄', '/'],
    ['×', 'X'],
    ['łŁ', 'L'],
    ['øØ', 'O'],
    ['đĐðÐ', 'D'],
    ['ħĦ', 'H'],
    ['æÆ', 'AE'],
    ['œŒ', 'OE'],
    ['ẞ', 'SS'],
    ['\0', ' '],
  ].flatMap(([characters, equivalent]) => [...characters].map((key) => [key, equivalent])),
);
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Folds case, accents and typographic punctuation. The index and every query use the same folding. */
export function foldSearchText(text) {
  // Normalization destroys some equivalents (″ becomes ′′) and produces others (¾ becomes 3⁄4).
  const decomposedText = replaceEquivalents(replaceEquivalents(text).normalize('NFKD'));
  // The iOS keyboard replaces two hyphens with one long dash.
  return decomposedText.replace(IGNORED_CHARACTERS, '').replace(/--+/g, '-').toUpperCase();
}

/** Returns the distinct folded terms of `query`. Only white space separates terms. */
export function parseSearchTerms(query) {
  return [...new Set(foldSearchText(query).match(/\S+/g))];
}

function replaceEquivalents(text) {
  return text.replace(EQUIVALENT_PATTERN, (character) => EQUIVALENTS[character]);
}
