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

// A pair of quotes is removed first, because a closing quote after a digit looks like an inch mark.
const QUOTATION = /\B(["'])(.*?)\1\B/g;
// A comma between two digits is part of a number.
const TERM_SEPARATOR = /[\s;、。،]|(?<!\d),|,(?!\d)/;
// The signs in -5, .5, 3", 6', 50% and M8* are part of the term.
const LEADING_PUNCTUATION = /^(?:(?![-.]\d)\p{P})+/u;
const TRAILING_PUNCTUATION = /(?:(?!%|(?<=\d)["'*])\p{P})+$/u;

/** Folds case, accents and typographic punctuation. The index and every query use the same folding. */
export function foldSearchText(text) {
  // Normalization destroys some equivalents (″ becomes ′′) and produces others (¾ becomes 3⁄4).
  const decomposedText = replaceEquivalents(replaceEquivalents(text).normalize('NFKD'));
  // The iOS keyboard replaces two hyphens with one long dash.
  return decomposedText.replace(IGNORED_CHARACTERS, '').replace(/--+/g, '-').toUpperCase();
}

/**
 * Returns the distinct folded terms of `query`, without the punctuation around them. A query of
 * punctuation alone is searched as typed.
 */
export function parseSearchTerms(query) {
  const foldedQuery = foldSearchText(query);
  const words = foldedQuery
    .replace(QUOTATION, ' $2 ')
    .split(TERM_SEPARATOR)
    .map((word) => word.replace(LEADING_PUNCTUATION, '').replace(TRAILING_PUNCTUATION, ''))
    .filter(Boolean);
  return [...new Set(words.length > 0 ? words : foldedQuery.match(/\S+/g))];
}

function replaceEquivalents(text) {
  return text.replace(EQUIVALENT_PATTERN, (character) => EQUIVALENTS[character]);
}
