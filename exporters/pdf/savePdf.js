import {
  mergeIntoTypedArray,
  PDFArray,
  PDFDict,
  PDFNull,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import { createYielder } from '../../utils/createYielder';
import { UserError } from '../../utils/UserError';
import { describeJpeg } from './describeJpeg';

// The comment of non-ASCII characters tells other programs that the file is binary.
const FILE_HEADER = '%PDF-1.7\n%âã\n';

/**
 * Streams `pdf` to `outputUri`. `photosByRef` is the result of drawOverlays; one of its JPEG files
 * is in memory at a time. PDFDocument.save would need them all, and copy each byte in JavaScript.
 */
export async function savePdf(pdf, { photosByRef, fileSystem, outputUri, onProgress, signal }) {
  await pdf.flush();
  const { context } = pdf;
  const { Root, Info } = context.trailerInfo;
  const objectCount = context.largestObjectNumber + 1;
  const offsetsByObjectNumber = new Map();
  const yieldIfDue = createYielder(signal);
  const encoder = new TextEncoder();
  const writer = fileSystem.openWriter(outputUri);
  let offset = 0;

  function writeChunk(chunk) {
    const bytes = typeof chunk === 'string' ? encoder.encode(chunk) : chunk;
    writer.writeBytes(bytes);
    offset += bytes.length;
  }

  try {
    writeChunk(FILE_HEADER);
    // Only reachable objects are written. Iterating a Set also visits the values added meanwhile.
    const refs = new Set([Root, Info]);
    for (const ref of refs) {
      const object = photosByRef.has(ref)
        ? await readJpegStream(fileSystem, context, photosByRef.get(ref))
        : (context.lookup(ref) ?? PDFNull);
      offsetsByObjectNumber.set(ref.objectNumber, offset);
      encodeIndirectObject(ref, object).forEach(writeChunk);
      collectRefs(object, refs);
      onProgress(offsetsByObjectNumber.size / objectCount);
      await yieldIfDue();
    }
    writeChunk(
      renderCrossReferenceTable(offsetsByObjectNumber, objectCount) +
        `trailer\n${context.obj({ Size: objectCount, Root, Info })}\nstartxref\n${offset}\n%%EOF\n`,
    );
  } finally {
    writer.close();
  }
}

/** Returns an image stream of the unchanged file, with the size and color space of its header. */
async function readJpegStream(fileSystem, context, { file, name }) {
  const bytes = await fileSystem.readBytes(file.uri);
  const entries = describeJpeg(bytes);
  if (!entries) {
    throw new UserError(
      `The picture "${name}" is damaged. Replace or remove it, then export again.`,
    );
  }
  return context.stream(bytes, entries);
}

/** Adds the references inside `object` to the Set `refs`. */
function collectRefs(object, refs) {
  if (object instanceof PDFRef) {
    refs.add(object);
  } else if (object instanceof PDFStream) {
    collectRefs(object.dict, refs);
  } else if (object instanceof PDFDict) {
    object.values().forEach((value) => collectRefs(value, refs));
  } else if (object instanceof PDFArray) {
    object.asArray().forEach((value) => collectRefs(value, refs));
  }
}

function encodeIndirectObject({ objectNumber }, object) {
  const prefix = `${objectNumber} 0 obj\n`;
  if (!(object instanceof PDFStream)) {
    return [mergeIntoTypedArray(prefix, encodeObject(object), '\nendobj\n')];
  }
  object.updateDict();
  return [
    mergeIntoTypedArray(prefix, encodeObject(object.dict), '\nstream\n'),
    object.getContents(),
    '\nendstream\nendobj\n',
  ];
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
