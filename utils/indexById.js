/** Returns a Map from `item.id` to `item`. */
export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}
