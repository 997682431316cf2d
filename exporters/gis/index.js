import { UserError } from '../../utils/UserError';
import { getZipByteCount } from '../../utils/writeZip';
import { listCardItems } from '../geoFields';
import { writeZipVolumes, ZIP_FILE_TYPE } from '../writeZipVolumes';
import { buildGisEntries } from './buildGisEntries';

export const gisExporter = {
  format: 'gis',
  label: 'GIS bundle',
  description: 'GeoJSON, tables and photos for GIS software. Cards only, no activities.',
  estimateByteCount: (document) => getZipByteCount(buildGisEntries(document)),
  writeFiles,
};

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
  if (listCardItems(document).length === 0) {
    throw new UserError('This report has no cards, so there is no GIS bundle');
  }
  return writeZipVolumes({
    fileSystem: adapters.fileSystem,
    outputDirectory,
    // A JSON export with photos writes `<fileBaseName>.zip` to the same directory.
    fileBaseName: `${document.fileBaseName} GIS`,
    fileType: ZIP_FILE_TYPE,
    volumes: [buildGisEntries(document)],
    onProgress,
    signal,
  });
}
