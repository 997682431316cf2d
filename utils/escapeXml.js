const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

// XML 1.0 forbids these even as character references. With the `u` flag, the surrogate range matches
// lone surrogates only.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTER_PATTERN = /[\0-\x08\v\f\x0E-\x1F\uD800-\uDFFF\uFFFE\uFFFF]/gu;

/** Replaces each character that XML forbids with a space, which keeps adjacent words separate. */
export function replaceForbiddenCharacters(text) {
  return text.replace(FORBIDDEN_CHARACTER_PATTERN, ' ');
}

/** Escapes `text` for element content or a quoted attribute value, in XML or HTML. */
export function escapeXml(text) {
  return replaceForbiddenCharacters(text).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
