/** Returns an object with the `fields` of `source`, in that order. */
export function pickFields(source, fields) {
  const result = {};
  for (const field of fields) {
    result[field] = source[field];
  }
  return result;
}
