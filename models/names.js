import { sanitizeText } from '../utils/sanitizeText';
import { UserError } from '../utils/UserError';

export const MAX_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 200;

export const DEFAULT_LABELS = { group: 'Group', subgroup: 'Subgroup' };

/** Sanitizes and trims `input`, and collapses each run of white space to one space. */
export function normalizeSpaces(input) {
  return sanitizeText(input).trim().replace(/\s+/g, ' ');
}

/**
 * Returns the key under which names and tags are unique. It ignores case, Unicode composition and the
 * style of quotes and dashes. Keys are stored, so a change here needs a migration.
 */
export function getNameKey(name) {
  // Uppercasing first also folds ß to ss and ς to σ.
  const lowercaseName = normalizeSpaces(name).toUpperCase().toLowerCase().normalize('NFC');
  return lowercaseName
    .replace(/[‘’‚‛′ʼ´`‹›]/g, "'")
    .replace(/[“”„‟″«»]/g, '"')
    .replace(/[-‐‑‒–—―−]+/g, '-');
}

let collator;

/** Orders names alphabetically, with "Unit 2" before "Unit 10". */
export function compareNames(firstName, secondName) {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(firstName, secondName);
}

/** Returns `input` as a group or subgroup name, or throws a UserError. */
export function parseName(input) {
  return parseSingleLine(input, 'name', MAX_NAME_LENGTH);
}

/** Returns `input` as a report or activity title, or throws a UserError. */
export function parseTitle(input) {
  return parseSingleLine(input, 'title', MAX_TITLE_LENGTH);
}

function parseSingleLine(input, noun, maxLength) {
  const text = normalizeSpaces(input);
  if (text === '') {
    throw new UserError(`Enter a ${noun}`);
  }
  if (text.length > maxLength) {
    throw new UserError(`A ${noun} can have at most ${maxLength} characters`);
  }
  return text;
}
