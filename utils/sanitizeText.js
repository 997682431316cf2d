// Written without the `u` flag, whose Babel transform also consumes the preceding character.
const LONE_SURROGATE_PATTERN =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/**
 * Replaces each character that cannot be stored with a space: U+0000, at which iOS truncates a
 * bound string, and a lone surrogate, which has no UTF-8 encoding.
 */
export function sanitizeText(text) {
  return text.replaceAll('\0', ' ').replace(LONE_SURROGATE_PATTERN, ' ');
}
