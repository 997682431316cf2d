import { UserError } from '../../utils/UserError';
import { estimateDataByteCount } from '../estimateDataByteCount';
import { CARDS_ONLY_NOTICE, getGeoOmissionReason, listLocatedCards } from '../geoFields';
import { writeZipVolumes } from '../writeZipVolumes';
import { buildKmzVolumes } from './buildKmzVolumes';

export const kmzExporter = {
  format: 'kmz',
  label: 'KMZ',
  description: 'Placemarks with photos for globe viewers. Cards only, no activities.',
  notice: CARDS_ONLY_NOTICE,
  mappingToggle: { reportField: 'kmz', description: 'Each export adds a file for globe viewers' },
  getOmissionReason: (item) => getGeoOmissionReason(item) ?? (item.location ? null : 'no GPS'),
  usesOriginals: () => true,
  estimateByteCount,
  assertExportable,
  writeFiles,
};

function estimateByteCount(document) {
  const cards = listLocatedCards(document);
  return estimateDataByteCount(cards, {
    perFile: cards.length > 0 ? 400 : 0,
    perRecord: 2950,
    perPhoto: 400,
    textCopyCount: 2,
    renditions: ['thumbnail', 'full'],
  });
}

function assertExportable(document) {
  if (listLocatedCards(document).length === 0) {
    throw new UserError('No card in this report has GPS, so there is no KMZ');
  }
}

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
  return writeZipVolumes({
    fileSystem: adapters.fileSystem,
    outputDirectory,
    fileBaseName: document.fileBaseName,
    fileType: { extension: 'kmz', mimeType: 'application/vnd.google-earth.kmz' },
    volumes: await buildKmzVolumes(document, signal),
    onProgress,
    signal,
  });
}
