/** Matches a photo ID such as `C3-P1`, with any dash. Use it with the `i` flag. */
export const LOOSE_ID_SOURCE = String.raw`(?<![a-z\d])C\d{1,6} ?[-\u2010-\u2015\u2212\uff0d] ?P\d{1,6}(?![a-z\d])`;

// Marks the position of a removed citation. U+FFFF is a Unicode noncharacter.
const MARKER = '\uffff';

const SPACE = String.raw`[^\S\r\n]`;
// The bound keeps matching linear in a long run of spaces.
const SPACES = `${SPACE}{0,3}`;
const OPENING_BRACKET = '[(\\[（【]';
const CLOSING_BRACKET = '[)\\]）】]';
const COMMA = '[,;，；、]';
const TERMINATOR = '[.!?。！？]';
const CLAUSE_END = `(?:${COMMA}|${TERMINATOR}|${CLOSING_BRACKET}|:|$)`;
const LIST_SEPARATOR = `${SPACES}(?:${COMMA}|[/&+–-])?${SPACES}(?:(?:and|or|to) )?`;
const LIST_ITEM = `(?:${LOOSE_ID_SOURCE}|${MARKER})`;
const INTRODUCTION = '(?:see )?(?:also )?(?:(?:photo|image)s?:? )?';
const LINE_START = '^(?:[-*•] )?';

function wrapInBrackets(source) {
  return `${OPENING_BRACKET}${SPACES}${source}${SPACES}${CLOSING_BRACKET}`;
}

function createRule(source, replacement = '') {
  return { pattern: new RegExp(source, 'gim'), replacement };
}

// The rules apply in order. In their examples, X is a removed citation and A is a retained one.
const CLEANUP_RULES = [
  // "X, A" and "A and X" become "A".
  createRule(`${MARKER}${LIST_SEPARATOR}(?=${LIST_ITEM})`),
  createRule(`(${LOOSE_ID_SOURCE})${LIST_SEPARATOR}${MARKER}`, '$1'),
  // "[X], [A]" and "[A], [X]" become "[A]".
  createRule(`${wrapInBrackets(MARKER)}${LIST_SEPARATOR}(?=${wrapInBrackets(LIST_ITEM)})`),
  createRule(
    `(${wrapInBrackets(LOOSE_ID_SOURCE)})${LIST_SEPARATOR}${wrapInBrackets(MARKER)}`,
    '$1',
  ),
  // "(X)", "(see photo X)" and "([X])" become "X", for the rules below.
  createRule(wrapInBrackets(`${INTRODUCTION}(?:${MARKER}|${wrapInBrackets(MARKER)})`), MARKER),
  createRule(`${MARKER}${LIST_SEPARATOR}(?=${MARKER})`),
  // A line that holds nothing else is deleted.
  createRule(`${LINE_START}${MARKER}\\.?(?:\\n|$)`),
  // "X: Seal leaks" and "(X, north side)" lose the punctuation after X.
  createRule(`(${LINE_START}|${OPENING_BRACKET})${MARKER}(?:${COMMA}|[.:])?${SPACES}`, '$1'),
  // "Seal leaks. X." and "Seal leaks. See X." become "Seal leaks."
  createRule(`(${TERMINATOR})(?:${SPACES}${INTRODUCTION}${MARKER}${TERMINATOR})+`, '$1'),
  // "the seal, X, leaks" and "(north side, see X)" lose the clause of X.
  createRule(`${COMMA}${SPACES}${INTRODUCTION}${MARKER}${SPACES}(?=${CLAUSE_END})`),
  // "Seal leaks - see X." and "Seal leaks: see X." become "Seal leaks."
  createRule(
    `(?<=\\w)${SPACES}[:–—-]${SPACE}(?=see )${INTRODUCTION}${MARKER}${SPACES}(?=${CLAUSE_END})`,
  ),
  // Any other X takes the space before it, unless that would join two words.
  createRule(`${SPACE}${MARKER}(?=${SPACE}|${CLAUSE_END})`),
  createRule(`(\\w)${MARKER}(?=\\w)`, '$1 '),
  createRule(MARKER),
];

/**
 * Replaces each match of `pattern` in `text` with `getReplacement(...match)`. A match without a
 * replacement is removed, with the brackets, separators and space that only it needed.
 */
export function replaceOrRemoveCitations(text, pattern, getReplacement) {
  const markedText = text.replace(pattern, (...match) => getReplacement(...match) ?? MARKER);
  if (!markedText.includes(MARKER)) {
    return markedText;
  }
  return CLEANUP_RULES.reduce(
    (result, rule) => result.replace(rule.pattern, rule.replacement),
    markedText,
  );
}
