import { isGeoFormat } from '../../exporters/registry';
import { incrementGeoExportCount, getSettings } from '../../storage/settings';

/**
 * Counts the export of `files` if it is a geo-export made with Auto-Attach GPS off. Returns whether
 * it is the first one, which is followed by the GPS advisory.
 */
export async function recordGeoExport({ database, keyValueStore }, files) {
  const { autoAttachGps } = await getSettings(database);
  if (autoAttachGps || !files.some((file) => isGeoFormat(file.format))) {
    return false;
  }
  return (await incrementGeoExportCount(keyValueStore)) === 1;
}
