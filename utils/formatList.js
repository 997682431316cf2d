/** Joins the first `maxCount` of `texts`, and counts the rest: "a, b and 3 more". */
export function formatList(texts, maxCount) {
  const suffix = texts.length > maxCount ? ` and ${texts.length - maxCount} more` : '';
  return `${texts.slice(0, maxCount).join(', ')}${suffix}`;
}
