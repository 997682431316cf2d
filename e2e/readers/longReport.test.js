import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { buildInspectionCards } from '../../dev/testing/buildInspectionCards';
import { storeCard, storeReport } from '../../dev/testing/storeEntities';
import { getPhotoUri } from '../../models/photos/photo';
import { openRuntime } from '../../services/openRuntime';
import { sumBy } from '../../utils/sumBy';
import { runWithoutWarning } from './programs';
import { exportAndReadPages } from './readPages';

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

describe.each(['pdf', 'docx'])('a %s of 100 cards and 300 photos', (format) => {
  let result;

  beforeAll(async () => {
    result = await exportAndReadPages(runtime, report.id, format);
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
    const findCaption = (textBoxes, image) =>
      textBoxes.find(
        (box) => Math.abs(box.left - image.left) < 3 && Math.abs(box.top - image.bottom) < 10,
      );

    const captions = result.pages.flatMap(({ images, textBoxes }) =>
      images.map((image) => findCaption(textBoxes, image)?.text),
    );

    expect(captions).toEqual(REFERENCES);
  });

  it('keeps each card heading on the page of its first photo', () => {
    const cardNumbers = result.pages.flatMap(({ text }) =>
      Array.from(text.matchAll(/^Card (\d+)\s+1 Mar 2027.*?^C\1-P1$/gms), (match) =>
        Number(match[1]),
      ),
    );

    expect(cardNumbers).toEqual(CARDS.map((card, index) => index + 1));
  });

  it('adds less than 10% to photos of typical size', () => {
    const { fileSystem } = runtime;
    const photos = CARDS.flatMap((card) => card.photos);
    const photoByteCount = sumBy(photos, ({ id }) =>
      fileSystem.getFileSize(getPhotoUri(fileSystem, id, 'report')),
    );

    expect(result.byteCount - photoByteCount).toBeLessThan(
      0.1 * photos.length * MIN_TYPICAL_PHOTO_BYTE_COUNT,
    );
  });
});
