import { buildCard, buildPhoto, buildPhotos } from '../../../dev/testing/builders';
import { buildTestLayout, listPrintedTexts } from '../../../dev/testing/buildTestLayout';
import { getRowWidthPt } from '../blocks';

describe('captions', () => {
  const listCaptions = (text) =>
    listPrintedTexts(/Caption/, [buildCard({ text, photos: buildPhotos(2) })]);

  it('hold the photo ID and the sentences that reference the photo', async () => {
    expect(await listCaptions('Pump\nIt leaks [P1]. No rust.\nSee [p1] again')).toEqual([
      'C1-P1  It leaks C1-P1. No rust. See C1-P1 again',
      'C1-P2',
    ]);
  });

  it('hold only the photo ID if the spans are the whole text of the card', async () => {
    expect(await listCaptions('It leaks [P1].')).toEqual(['C1-P1', 'C1-P2']);
  });

  it('hold no excerpt of a long span that is the whole text of the card', async () => {
    expect(await listCaptions(`${'word '.repeat(200)}[P1]`)).toEqual(['C1-P1', 'C1-P2']);
  });

  it.each([
    ['[P1] North wall is sound. [P2] South wall is cracked.', 'C1-P2 South wall is cracked.'],
    ['Door is sound. ([P1]) Window is broken. ([P2])', 'C1-P2  Window is broken. (C1-P2)'],
    ['Ladder\nNot safe per U.S. OSHA rules [P2].', 'C1-P2  Not safe per U.S. OSHA rules C1-P2.'],
  ])("hold each photo's own words of %j", async (text, expectedCaption) => {
    expect((await listCaptions(text))[1]).toBe(expectedCaption);
  });

  it('hold an excerpt around the reference in a 50,000-character sentence', async () => {
    const [caption] = await listCaptions(
      `Title\n${'word '.repeat(5000)}[P1]${' more'.repeat(4999)}`,
    );

    expect(caption).toMatch(/^C1-P1 {2}…(word ){30,40}C1-P1( more){30,40}…$/);
  });

  it('count the sentences that do not fit', async () => {
    const [caption] = await listCaptions('The seal leaks here [P1].\n'.repeat(100));

    expect(caption).toBe(
      `C1-P1  ${'The seal leaks here C1-P1. '.repeat(22)}(78 more sentences in the text)`,
    );
  });
});

describe.each(['a4', 'letter'])('photo rows on %s paper', (paperSize) => {
  const sizes = [
    [4000, 3000],
    [3000, 4000],
    [4000, 500],
    [400, 4000],
    [3000, 4000],
  ];
  const photos = sizes.map(([width, height], index) =>
    buildPhoto({ shortId: index + 1, width, height }),
  );
  const buildPhotoLayout = (photosPerRow) =>
    buildTestLayout([buildCard({ photos })], { report: { paperSize, photosPerRow } });

  it.each([1, 2, 3])('keep each aspect ratio at %i per row', async (photosPerRow) => {
    const { nodes } = await buildPhotoLayout(photosPerRow);

    const aspectRatios = nodes
      .filter((node) => node.type === 'photo')
      .map((node) => node.widthPt / node.heightPt);
    expect(aspectRatios).toEqual(sizes.map(([width, height]) => expect.closeTo(width / height)));
  });

  it.each([1, 2, 3])('fit the content width at %i per row', async (photosPerRow) => {
    const { nodes, page } = await buildPhotoLayout(photosPerRow);

    const widthsPt = nodes.filter((node) => node.style === 'PhotoRows').map(getRowWidthPt);
    expect(Math.max(...widthsPt)).toBeCloseTo(page.contentWidthPt);
  });

  it('give a landscape and a portrait photo the same height', async () => {
    const { nodes } = await buildPhotoLayout(2);

    const [landscape, portrait] = nodes.filter((node) => node.type === 'photo');
    expect(landscape.heightPt).toBeCloseTo(portrait.heightPt);
  });
});
