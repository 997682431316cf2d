import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { listImagePlacements } from '../listImagePlacements';

const BOX = { left: 10, bottom: 20, right: 40, top: 60 };
const BOX_OPERATOR = '30 0 0 40 10 20 cm';

/** Lists the placements on a page of `contents`, with the XObjects /Image and /Form. */
async function listPlacements(...contents) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const registerStream = (content, dict) => context.register(context.flateStream(content, dict));
  const image = registerStream('', { Subtype: 'Image', Width: 3, Height: 4 });
  const form = registerStream(`${BOX_OPERATOR} /Inner Do`, {
    Subtype: 'Form',
    Matrix: [2, 0, 0, 2, 0, 0],
    Resources: { XObject: { Inner: image } },
  });
  const page = pdf.addPage();
  page.node.set(PDFName.Resources, context.obj({ XObject: { Image: image, Form: form } }));
  page.node.set(PDFName.Contents, context.obj(contents.map((content) => registerStream(content))));
  return listImagePlacements(page);
}

describe('listImagePlacements', () => {
  it('returns the pixel size and the box of an image', async () => {
    expect(await listPlacements(`${BOX_OPERATOR} /Image Do`)).toMatchObject([
      { widthPx: 3, heightPx: 4, box: BOX },
    ]);
  });

  it('applies a flipped page matrix', async () => {
    const content = '.5 0 0 -.5 0 100 cm 60 0 0 -80 20 160 cm/Image Do';

    expect(await listPlacements(content)).toMatchObject([{ box: BOX }]);
  });

  it('restores the matrix at Q', async () => {
    const content = `${BOX_OPERATOR} q 9 0 0 9 9 9 cm Q /Image Do`;

    expect(await listPlacements(content)).toMatchObject([{ box: BOX }]);
  });

  it('continues from one content stream to the next', async () => {
    expect(await listPlacements(BOX_OPERATOR, '/Image Do')).toMatchObject([{ box: BOX }]);
  });

  it('follows a form with its own matrix and resources', async () => {
    expect(await listPlacements('1 0 0 1 100 0 cm /Form Do')).toMatchObject([
      { box: { left: 120, bottom: 40, right: 180, top: 120 } },
    ]);
  });

  it.each([
    ['a string with escaped parentheses', String.raw`(\) Q q \() Tj`],
    ['a string with nested parentheses', '[(a (b) Q /Image Do) 5 (c)] TJ'],
    ['a string that ends with a backslash', String.raw`(\\) Tj (Q) Tj`],
    ['a name', '/Q gs /a.Q gs'],
    ['a comment', '% Q (\n'],
    ['an inline image', 'BI /W 1 /H 1 ID ( Q\xFF EI'],
  ])('reads no operator in %s', async (_, operators) => {
    const content = `q ${BOX_OPERATOR} ${operators} /Image Do Q`;

    expect(await listPlacements(content)).toMatchObject([{ box: BOX }]);
  });

  it('throws for a stream that ends inside a string', async () => {
    await expect(listPlacements('(Pump')).rejects.toThrow('Unterminated string');
  });
});
