import { splitIntoVolumes } from '../../utils/splitIntoVolumes';
import { getZipByteCount, getZipEntriesByteCount, MAX_ZIP_BYTE_COUNT } from '../../utils/writeZip';

/**
 * Returns the volumes of a JSON export with photos. `jsonContent` is `{ text }` or
 * `{ uri, byteCount }`. About 700 camera photos fill one zip, so the rest continue in further zips.
 */
export function splitDataArchive(jsonContent, photoEntries) {
  const items = [{ name: 'data.json', ...jsonContent }, ...photoEntries].map((entry) => ({
    entry,
    byteCount: getZipEntriesByteCount([entry]),
  }));
  return splitIntoVolumes(items, MAX_ZIP_BYTE_COUNT - getZipByteCount([])).map((volume) =>
    volume.map((item) => item.entry),
  );
}
