/** Splits `values` into consecutive arrays of at most `chunkSize` elements. */
export function splitIntoChunks(values, chunkSize) {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
