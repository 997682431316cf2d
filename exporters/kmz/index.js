import { sumBy } from '../../utils/sumBy';
import { UserError } from '../../utils/UserError';
import { getZipByteCount } from '../../utils/writeZip';
import { writeZipVolumes } from '../writeZipVolumes';
import { buildKmzVolumes } from './buildKmzVolumes';

export const kmzExporter = {
  format: 'kmz',
  label: 'KMZ',
  description: 'Placemarks with photos for globe viewers. Cards only, no activities.',
  estimateByteCount: (document) => sumBy(buildKmzVolumes(document), getZipByteCount),
  writeFiles,
};

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
  const volumes = buildKmzVolumes(document);
  if (volumes.length === 0) {
    throw new UserError('No card in this report has GPS, so there is no KMZ');
  }
  return writeZipVolumes({
    fileSystem: adapters.fileSystem,
    outputDirectory,
    fileBaseName: document.fileBaseName,
    fileType: { extension: 'kmz', mimeType: 'application/vnd.google-earth.kmz' },
    volumes,
    onProgress,
    signal,
  });
}
