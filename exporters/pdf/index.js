/* global require */
import { describeOutputFile } from '../describeOutputFile';
import { estimateDocumentByteCount } from '../layout/estimateDocumentByteCount';

const OVERHEAD_BYTES = { perFile: 30_000, perItem: 500, perPhoto: 1_800, perCharacter: 1.5 };

export const pdfExporter = {
  format: 'pdf',
  label: 'PDF',
  description: 'A finished report with photos, ready to send',
  usesPhotoSize: true,
  estimateByteCount: (document) => estimateDocumentByteCount(document, OVERHEAD_BYTES),
  writeFiles,
};

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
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
