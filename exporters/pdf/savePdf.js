import { PDFStream } from '@cantoo/pdf-lib';
import { createYielder } from '../../utils/createYielder';

/**
 * Streams the objects of `pdf` to `outputUri`. PDFDocument.save would copy every photo byte by byte
 * in JavaScript, into a second buffer of the size of the file.
 */
export async function savePdf(pdf, { fileSystem, outputUri, onProgress, signal }) {
  await pdf.flush();
  const { context } = pdf;
  const objects = context.enumerateIndirectObjects();
  const offsetsByObjectNumber = new Map();
  const yieldIfDue = createYielder(signal);
  const writer = fileSystem.openWriter(outputUri);
  let offset = 0;

  function writeChunks(...chunks) {
    for (const chunk of chunks) {
      const bytes = typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk;
      writer.writeBytes(bytes);
      offset += bytes.length;
    }
  }

  try {
    writeChunks(encodeObject(context.header), '\n');
    for (const [{ objectNumber }, object] of objects) {
      offsetsByObjectNumber.set(objectNumber, offset);
      writeChunks(`${objectNumber} 0 obj\n`, ...listObjectChunks(object), '\nendobj\n');
      onProgress(offsetsByObjectNumber.size / objects.length);
      await yieldIfDue();
    }
    const entryCount = context.largestObjectNumber + 1;
    const { Root, Info } = context.trailerInfo;
    writeChunks(
      renderCrossReferenceTable(offsetsByObjectNumber, entryCount),
      `trailer\n${context.obj({ Size: entryCount, Root, Info })}\nstartxref\n${offset}\n%%EOF\n`,
    );
  } finally {
    writer.close();
  }
}

function listObjectChunks(object) {
  if (!(object instanceof PDFStream)) {
    return [encodeObject(object)];
  }
  object.updateDict();
  return [encodeObject(object.dict), '\nstream\n', object.getContents(), '\nendstream'];
}

function encodeObject(object) {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}

// Each entry is exactly 20 bytes: an offset, a generation, and `n` (in use) or `f` (free).
function renderCrossReferenceTable(offsetsByObjectNumber, entryCount) {
  const entries = Array.from({ length: entryCount }, (_, objectNumber) => {
    const offset = offsetsByObjectNumber.get(objectNumber);
    return offset ? `${String(offset).padStart(10, '0')} 00000 n \n` : '0000000000 65535 f \n';
  });
  return `xref\n0 ${entryCount}\n${entries.join('')}`;
}
