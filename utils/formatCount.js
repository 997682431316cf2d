/** Formats `count` with its noun: "1 card", "2,500 cards". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
