/** Formats `count` with its noun: "1 card", "2,500 cards". */
export function formatCount(count, singular, plural = `${singular}s`) {
  // Hermes implements toLocaleString through a platform call, which is too slow for list rows.
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}
