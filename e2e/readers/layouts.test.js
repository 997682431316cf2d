import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import { buildPhoto, DEVICE_LOCATION } from '../../dev/testing/builders';
import { storeCard, storeReport } from '../../dev/testing/storeEntities';
import { openRuntime } from '../../services/openRuntime';
import { readLinks } from './readLinks';
import { exportAndReadPages, listPhotoIds, OUTPUTS } from './readPages';
import { storeLetterhead } from './storeLetterhead';

const PHOTO_SIZES = [
  { width: 80, height: 60 },
  { width: 60, height: 80 },
];
const SURVEY_PHOTO_COUNTS = Array(5).fill([1, 2, 4, 1, 2]).flat();

let runtime;
let letterhead;
let surveyCards;
let onePhotoCards;

async function storeCards(photoCounts) {
  const cards = [];
  for (const [cardIndex, photoCount] of photoCounts.entries()) {
    const photos = Array.from({ length: photoCount }, (_, index) =>
      buildPhoto({ shortId: index + 1, ...PHOTO_SIZES[(cardIndex + index) % 2] }),
    );
    const card = {
      ...DEVICE_LOCATION,
      groupName: 'Orchard Lane',
      subgroupName: `Unit ${Math.floor(cardIndex / 10)}`,
      text: 'Leak at sink trap\nThe trap drips at the joint [P1], and the cabinet floor has swollen.',
      tags: ['plumbing', 'priority 1'],
      photos,
    };
    cards.push(await storeCard(runtime, card));
  }
  return cards;
}

beforeAll(async () => {
  runtime = await openRuntime(await createNodeAdapters());
  letterhead = await storeLetterhead(runtime);
  surveyCards = await storeCards(SURVEY_PHOTO_COUNTS);
  onePhotoCards = await storeCards(Array(20).fill(1));
});
afterAll(() => runtime.dispose());

// Letter paper is the shorter one.
describe.each(OUTPUTS)('a $name on Letter paper', (output) => {
  async function exportCards(cards, settings) {
    const report = await storeReport(runtime, cards, { paperSize: 'letter', ...settings });
    return exportAndReadPages(runtime, report.id, output);
  }

  it.each([
    ['compact', 4],
    ['photo-log', 6],
  ])('in the %s layout has %i one-photo cards on each full page', async (layout, cardCount) => {
    const { pages } = await exportCards(onePhotoCards, { layout });

    const photoCounts = pages.map((page) => page.images.length).filter((count) => count > 0);
    expect(new Set(photoCounts.slice(1, -1))).toEqual(new Set([cardCount]));
  });

  describe('of 25 short cards and 50 photos in the compact layout', () => {
    let result;

    beforeAll(async () => {
      result = await exportCards(surveyCards, { layout: 'compact', includeCardList: true });
    });

    it('takes at most 9 pages', () => {
      expect(result.pages.length).toBeLessThanOrEqual(9);
    });

    it('opens with the logo, the company details and the card list', () => {
      const [{ images, text }] = result.pages;

      expect(images).toMatchObject([{ top: expect.closeTo(58, -1) }]);
      expect(text).toMatch(/14 Mill Street.*Leak at sink trap/s);
    });

    it("has the company's name in each footer", () => {
      for (const { textBoxes, height } of result.pages) {
        const footerTexts = textBoxes.filter((box) => box.top > height - 50).map((box) => box.text);
        expect(footerTexts).toContain(letterhead.companyName);
      }
    });

    it('splits no card across pages', () => {
      for (const page of result.pages.slice(1)) {
        const expectedIds = Array.from(page.text.matchAll(/^(\d+)\. Leak/gm)).flatMap(
          ([, number]) =>
            surveyCards[number - 1].photos.map((photo) => `C${number}-P${photo.shortId}`),
        );
        expect(listPhotoIds([page])).toEqual(expectedIds);
      }
    });

    if (output.format === 'pdf') {
      it('links the number and the description in each row of the card list to that card', async () => {
        const { links } = await readLinks(result);

        expect(
          links
            .filter(({ target }) => /^\d+\.$/.test(target))
            .slice(0, 50)
            .map(({ target }) => target),
        ).toEqual(surveyCards.flatMap((card, index) => Array(2).fill(`${index + 1}.`)));
      });
    }
  });
});
