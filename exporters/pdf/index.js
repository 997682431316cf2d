/* global require */
import { formatFileSize } from '../../utils/formatFileSize';
import { UserError } from '../../utils/UserError';
import { describeOutputFile } from '../describeOutputFile';
import { estimateDocumentByteCount } from '../layout/estimateDocumentByteCount';

// The merge holds the whole PDF in memory.
const MAX_BYTE_COUNT = 200_000_000;

const OVERHEAD_BYTES = { perFile: 30_000, perItem: 500, perPhoto: 1_800, perCharacter: 1.5 };

export const pdfExporter = {
  format: 'pdf',
  label: 'PDF',
  description: 'A finished report with photos, ready to send',
  usesPhotoSize: true,
  estimateByteCount,
  assertExportable,
  writeFiles,
};

function estimateByteCount(document) {
  return estimateDocumentByteCount(document, OVERHEAD_BYTES);
}

function assertExportable(document) {
  const byteCount = estimateByteCount(document);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new UserError(
      `This PDF would be about ${formatFileSize(byteCount)}, and the limit is 200 MB. ` +
        'Choose Small photos or DOCX.',
    );
  }
}

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
  assertExportable(document);
  // Metro evaluates every static import at launch, and this module imports the large pdf-lib.
  const { writePdf } = require('./writePdf');
  const file = describeOutputFile(
    outputDirectory,
    `${document.fileBaseName}.pdf`,
    'application/pdf',
  );
  await writePdf({ document, adapters, outputUri: file.uri, onProgress, signal });
  return [file];
}
