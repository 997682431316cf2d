import { writeZip } from '../../utils/writeZip';
import { describeOutputFile } from '../describeOutputFile';
import { estimateDocumentByteCount } from '../layout/estimateDocumentByteCount';
import { buildDocxEntries, DOCX_MIME_TYPE } from './buildDocxEntries';

// The XML is stored uncompressed.
const OVERHEAD_BYTES = { perFile: 14_000, perItem: 900, perPhoto: 2_400, perCharacter: 1.5 };

export const docxExporter = {
  format: 'docx',
  label: 'DOCX',
  description: 'The same report as a Word file that you can edit',
  usesPhotoSize: true,
  estimateByteCount: (document) => estimateDocumentByteCount(document, OVERHEAD_BYTES),
  writeFiles,
};

async function writeFiles({ document, adapters, outputDirectory, onProgress, signal }) {
  const file = describeOutputFile(outputDirectory, `${document.fileBaseName}.docx`, DOCX_MIME_TYPE);
  const entries = await buildDocxEntries(document, signal);
  await writeZip({
    fileSystem: adapters.fileSystem,
    outputUri: file.uri,
    entries,
    onProgress,
    signal,
  });
  return [file];
}
