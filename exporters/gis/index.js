import { UserError } from '../../utils/UserError';
import { estimateDataByteCount } from '../estimateDataByteCount';
import { CARDS_ONLY_NOTICE, getGeoOmissionReason, listCardItems } from '../geoFields';
import { writeZipVolumes, ZIP_FILE_TYPE } from '../writeZipVolumes';
import { buildGisEntries } from './buildGisEntries';

export const gisExporter = {
  format: 'gis',
  label: 'GIS bundle',
  description: 'GeoJSON, tables and photos for GIS software. Cards only, no activities.',
  notice: CARDS_ONLY_NOTICE,
  mappingToggle: { reportField: 'gisBundle', description: 'Each export adds GeoJSON and tables' },
  getOmissionReason: getGeoOmissionReason,
  estimateByteCount,
  assertExportable,
  writeFiles,
};

function estimateByteCount(document) {
  return estimateDataByteCount(listCardItems(document), {
    perFile: 4300,
    perRecord: 750,
    perPhoto: 220,
    textCopyCount: 1,
    renditions: ['report'],
  });
}

function assertExportable(document) {
  if (listCardItems(document).length === 0) {
    throw new UserError('This report has no cards, so there is no GIS bundle');
  }
}

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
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
