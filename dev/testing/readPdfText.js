import { PDFDocument } from '@cantoo/pdf-lib';

/** Returns the text of the PDF `bytes` in drawing order, with no separator between lines. */
export async function readPdfText(bytes) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes), { parseSpeed: Infinity });
  // Chromium positions glyphs one by one, and pdf-lib reads each move as a line break.
  return pdf
    .getPages()
    .flatMap((page) => page.extractContents())
    .filter((content) => content.kind === 'text')
    .map((content) => content.getText().replaceAll('\n', ''))
    .join('');
}
