import { isGeoFormat } from '../../exporters/registry';
import { clearPristineFlag } from '../../storage/reportItems';
import { incrementGeoExportCount, getSettings } from '../../storage/settings';

/**
 * Records that `reportId` was exported as `files`. Returns whether this is the first geo-export made
 * with Auto-Attach GPS off, which is followed by the GPS advisory.
 */
export async function recordExport({ database, keyValueStore }, reportId, files) {
  await clearPristineFlag(database, reportId);
  const { autoAttachGps } = await getSettings(database);
  if (autoAttachGps || !files.some((file) => isGeoFormat(file.format))) {
    return false;
  }
  return (await incrementGeoExportCount(keyValueStore)) === 1;
}
