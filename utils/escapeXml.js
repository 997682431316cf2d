import { sanitizeText } from './sanitizeText';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

// XML 1.0 forbids these and lone surrogates, even as character references.
// eslint-disable-next-line no-control-regex
const NON_CHARACTER_PATTERN = /[\0-\x08\v\f\x0E-\x1F\uFFFE\uFFFF]/g;

/** Replaces each character that XML forbids with a space, which keeps adjacent words separate. */
export function replaceForbiddenCharacters(text) {
  return sanitizeText(text).replace(NON_CHARACTER_PATTERN, ' ');
}

/** Escapes `text` for element content or a quoted attribute value, in XML or HTML. */
export function escapeXml(text) {
  return replaceForbiddenCharacters(text).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
