/**
 * Returns about `maxLength` characters of `text` around `centerIndex`, cut between words where a
 * space is near, with an ellipsis at each cut.
 */
export function excerptText(text, maxLength, centerIndex = 0) {
  const start = Math.max(0, Math.min(centerIndex - maxLength / 2, text.length - maxLength));
  const end = start + maxLength;
  let excerpt = text.slice(start, end);
  if (start > 0) {
    excerpt = `…${excerpt.replace(/^(\S{0,20} |[\uDC00-\uDFFF])/, '')}`;
  }
  if (end < text.length) {
    excerpt = `${excerpt.replace(/([.,;:]? \S{0,20}|[\uD800-\uDBFF])$/, '')}…`;
  }
  return excerpt;
}
