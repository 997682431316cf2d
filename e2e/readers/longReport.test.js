import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { buildInspectionCards } from '../../dev/testing/buildInspectionCards';
import { storeCard, storeReport } from '../../dev/testing/storeEntities';
import { getPhotoUri } from '../../models/photos/photo';
import { openRuntime } from '../../services/openRuntime';
import { sumBy } from '../../utils/sumBy';
import { runWithoutWarning } from './programs';
import { readLinks } from './readLinks';
import { exportAndReadPages, listPhotoIds, OUTPUTS } from './readPages';

// The layout depends on aspect ratios only, so small photos keep this test quick.
const CARDS = buildInspectionCards(100).map((card) => ({
  ...card,
  photos: card.photos.map((photo) => ({
    ...photo,
    width: photo.width / 48,
    height: photo.height / 48,
  })),
}));
const REFERENCES = CARDS.flatMap((card, index) =>
  card.photos.map((photo) => `C${index + 1}-P${photo.shortId}`),
);
const MIN_TYPICAL_PHOTO_BYTE_COUNT = 100_000;

let runtime;
let report;

beforeAll(async () => {
  runtime = await openRuntime(await createNodeAdapters());
  for (const card of CARDS) {
    await storeCard(runtime, card);
  }
  report = await storeReport(runtime, CARDS, { aiOverview: true });
});
afterAll(() => runtime.dispose());

describe.each(OUTPUTS)('100 cards and 300 photos as a $name', (output) => {
  let result;

  beforeAll(async () => {
    result = await exportAndReadPages(runtime, report.id, output);
  });

  it('passes qpdf --check', () => {
    expect(runWithoutWarning('qpdf', ['--check', result.pdfPath])).toContain('No syntax or stream');
  });

  it('gives the overview on page 1', () => {
    expect(result.pages[0].text).toMatch(
      /100 cards, 300 photos.*Northside Water.*1 Mar 2027.*C1-P1 is photo 1.*Index/s,
    );
  });

  it('prints "Page x of y" and the title on every page', () => {
    for (const [index, { text }] of result.pages.entries()) {
      expect(text).toContain(`Page ${index + 1} of ${result.pages.length}`);
      expect(text).toContain(report.title);
    }
  });

  it('has no blank page', () => {
    expect(result.pages.filter(({ text }) => !/C\d+-P\d/.test(text))).toEqual([]);
  });

  it('prints each photo once, in order, directly above its ID', () => {
    expect(listPhotoIds(result.pages)).toEqual(REFERENCES);
  });

  it('keeps each card heading on the page of its first photo', () => {
    const cardNumbers = result.pages.flatMap(({ text }) =>
      Array.from(text.matchAll(/^(\d+)\. .*?^C\1-P1\b/gms), (match) => Number(match[1])),
    );

    expect(cardNumbers).toEqual(CARDS.map((card, index) => index + 1));
  });

  if (output.format === 'pdf') {
    it('links each photo ID to that photo, or back to its reference', async () => {
      const links = (await readLinks(result)).links.filter(
        ({ text, target }) => /C\d+-P/.test(text) && !/^\d+\.$/.test(target),
      );

      const getReference = (text) => text.match(/C\d+-P\d+/)[0];
      expect(new Set(links.map(({ text }) => getReference(text)))).toEqual(new Set(REFERENCES));
      expect(
        links.filter(({ text, target }) => getReference(text) !== getReference(target)),
      ).toEqual([]);
    });

    it('has a bookmark that opens each heading', async () => {
      const { bookmarks } = await readLinks(result);

      expect(bookmarks.length).toBeGreaterThan(CARDS.length);
      expect(bookmarks.filter(({ title, target }) => title.split(' ')[0] !== target)).toEqual([]);
    });
  }

  it('adds less than 5% to photos of typical size', () => {
    const { fileSystem } = runtime;
    const photos = CARDS.flatMap((card) => card.photos);
    const photoByteCount = sumBy(photos, ({ id }) =>
      fileSystem.getFileSize(getPhotoUri(fileSystem, id, 'report')),
    );

    expect(result.byteCount - photoByteCount).toBeLessThan(
      0.05 * photos.length * MIN_TYPICAL_PHOTO_BYTE_COUNT,
    );
  });
});
