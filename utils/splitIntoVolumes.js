/** The size limit of one KMZ or packet file. */
export const MAX_VOLUME_BYTE_COUNT = 80_000_000;

/**
 * Splits `items`, in order, into arrays whose `byteCount` values total at most `maxByteCount`. An
 * item that exceeds `maxByteCount` alone gets its own array.
 */
export function splitIntoVolumes(items, maxByteCount) {
  const volumes = [];
  let volumeByteCount = 0;
  for (const item of items) {
    if (volumes.length === 0 || volumeByteCount + item.byteCount > maxByteCount) {
      volumes.push([]);
      volumeByteCount = 0;
    }
    volumes.at(-1).push(item);
    volumeByteCount += item.byteCount;
  }
  return volumes;
}
