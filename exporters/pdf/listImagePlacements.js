import { decodePDFRawStream, PDFArray, PDFName } from '@cantoo/pdf-lib';
import { IDENTITY_MATRIX, listXObjectDraws, multiplyMatrices } from './contentStream';

const [SUBTYPE, IMAGE, WIDTH, HEIGHT, MATRIX] = [
  'Subtype',
  'Image',
  'Width',
  'Height',
  'Matrix',
].map((name) => PDFName.of(name));

/**
 * Returns `{ ref, widthPx, heightPx, box }` for each image that the pdf-lib `page` draws. `box` is
 * `{ left, bottom, right, top }` in points from the bottom left corner of the page.
 */
export function listImagePlacements(page) {
  const contents = page.node.Contents();
  const streams =
    contents instanceof PDFArray
      ? contents.asArray().map((ref) => page.doc.context.lookup(ref))
      : [contents].filter(Boolean);
  return listStreamPlacements(streams, page.node.Resources(), IDENTITY_MATRIX);
}

function listStreamPlacements(streams, resources, initialMatrix) {
  const content = streams.map(decodeStream).join('\n');
  return listXObjectDraws(content, initialMatrix).flatMap(({ name, matrix }) => {
    const ref = resources.lookup(PDFName.XObject).get(PDFName.of(name));
    const xObject = resources.context.lookup(ref);
    const { dict } = xObject;
    if (dict.lookup(SUBTYPE) === IMAGE) {
      return {
        ref,
        widthPx: dict.lookup(WIDTH).asNumber(),
        heightPx: dict.lookup(HEIGHT).asNumber(),
        box: getImageBox(matrix),
      };
    }
    return listStreamPlacements(
      [xObject],
      dict.lookup(PDFName.Resources) ?? resources,
      multiplyMatrices(getFormMatrix(dict), matrix),
    );
  });
}

// Operators are ASCII, which a UTF-8 decoder preserves even between invalid bytes.
function decodeStream(stream) {
  return new TextDecoder().decode(decodePDFRawStream(stream).decode());
}

function getFormMatrix(dict) {
  const numbers = dict.lookup(MATRIX)?.asArray();
  return numbers ? numbers.map((number) => number.asNumber()) : IDENTITY_MATRIX;
}

// An image fills the unit square of its matrix.
function getImageBox([a, b, c, d, e, f]) {
  return {
    left: e + Math.min(0, a) + Math.min(0, c),
    bottom: f + Math.min(0, b) + Math.min(0, d),
    right: e + Math.max(0, a) + Math.max(0, c),
    top: f + Math.max(0, b) + Math.max(0, d),
  };
}
