import { sumBy } from '../../utils/sumBy';
import { UserError } from '../../utils/UserError';
import { getZipByteCount } from '../../utils/writeZip';
import { CARDS_ONLY_NOTICE, listCardItems } from '../geoFields';
import { writeZipVolumes } from '../writeZipVolumes';
import { buildKmzVolumes } from './buildKmzVolumes';

export const kmzExporter = {
  format: 'kmz',
  label: 'KMZ',
  description: 'Placemarks with photos for globe viewers. Cards only, no activities.',
  notice: CARDS_ONLY_NOTICE,
  mappingToggle: { reportField: 'kmz', description: 'Each export adds a file for globe viewers' },
  estimateByteCount: (document) => sumBy(buildKmzVolumes(document), getZipByteCount),
  assertExportable,
  writeFiles,
};

function assertExportable(document) {
  if (!listCardItems(document).some((card) => card.location)) {
    throw new UserError('No card in this report has GPS, so there is no KMZ');
  }
}

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
  return writeZipVolumes({
    fileSystem: adapters.fileSystem,
    outputDirectory,
    fileBaseName: document.fileBaseName,
    fileType: { extension: 'kmz', mimeType: 'application/vnd.google-earth.kmz' },
    volumes: buildKmzVolumes(document),
    onProgress,
    signal,
  });
}
