const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

// XML 1.0 forbids both kinds, even as character references.
// eslint-disable-next-line no-control-regex
const NON_CHARACTER_PATTERN = /[\0-\x08\v\f\x0E-\x1F\uFFFE\uFFFF]/g;
// Written without the `u` flag, whose Babel transform also consumes the preceding character.
const LONE_SURROGATE_PATTERN =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/** Replaces each character that XML forbids with a space, which keeps adjacent words separate. */
export function replaceForbiddenCharacters(text) {
  return text.replace(NON_CHARACTER_PATTERN, ' ').replace(LONE_SURROGATE_PATTERN, ' ');
}

/** Escapes `text` for element content or a quoted attribute value, in XML or HTML. */
export function escapeXml(text) {
  return replaceForbiddenCharacters(text).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
