import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildEvent, buildPhotos } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeActivity, storeCard, storeReport } from '../../dev/testing/storeEntities';
import { storePendingPhoto } from '../../dev/testing/storePendingPhoto';
import { getPhotoDirectoryUri } from '../../models/photos/photo';
import { saveSummary } from '../../services/reports/saveSummary';
import { setLabel } from '../../storage/settings';
import { itWithTestData, TEST_DATA_DIRECTORY } from './programs';
import { exportAndReadPages, OUTPUTS } from './readPages';

const MARKUP = 'Smith & Sons <b>"x"</b>';
// The page margin, less a tolerance for trailing spaces and rounding.
const MIN_MARGIN_PT = 49;

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function listBoxesInMargins(pages) {
  return pages.flatMap(({ width, height, images, textBoxes }) => [
    ...[...images, ...textBoxes].filter((box) => box.right > width - MIN_MARGIN_PT),
    ...images.filter((box) => box.bottom > height - MIN_MARGIN_PT),
  ]);
}

describe.each(OUTPUTS)('a $name', (output) => {
  async function exportEntities(entities, reportOverrides) {
    const report = await storeReport(runtime, entities, reportOverrides);
    return exportAndReadPages(runtime, report.id, output);
  }

  async function exportCard(cardOverrides, reportOverrides) {
    return exportEntities([await storeCard(runtime, cardOverrides)], reportOverrides);
  }

  it('acceptance check 3: states "Client" in its headings after Group is renamed', async () => {
    await setLabel(runtime.keyValueStore, 'group', 'Client');

    const { text } = await exportCard({ groupName: 'Northside' }, { aiOverview: true });

    expect(text).toContain('Client: Northside');
    expect(text).not.toContain('Group');
  });

  it('prints markup in every text field and label as typed', async () => {
    const texts = Array.from({ length: 12 }, (_, index) => `${MARKUP} ${index}.`);
    const [group, subgroup, groupName, subgroupName, text, tag, ...otherTexts] = texts;
    const [activityTitle, note, title, preparedBy, preparedFor, summary] = otherTexts;
    await setLabel(runtime.keyValueStore, 'group', group);
    await setLabel(runtime.keyValueStore, 'subgroup', subgroup);
    const entities = [
      await storeCard(runtime, { groupName, subgroupName, text, tags: [tag] }),
      await storeActivity(runtime, { title: activityTitle, events: [buildEvent({ note })] }),
    ];
    const report = await storeReport(runtime, entities, {
      title,
      preparedBy,
      preparedFor,
      aiOverview: true,
    });
    await saveSummary(runtime, report.id, summary);

    const result = await exportAndReadPages(runtime, report.id, output);

    expect(texts.filter((expectedText) => !result.text.includes(expectedText))).toEqual([]);
  });

  it('prints every character of four scripts', async () => {
    const characters = Array.from('漏水 Течь تسرب 🔧');

    const { text } = await exportCard({ text: characters.join('') });

    expect(Array.from(text.normalize('NFKC'))).toEqual(expect.arrayContaining(characters));
  });

  it('runs a right-to-left paragraph from the right margin', async () => {
    const [page] = (await exportCard({ text: 'تسرب first مضخة second' })).pages;

    const getLeft = (word) => page.textBoxes.find((box) => box.text.includes(word)).left;
    expect(getLeft('first')).toBeGreaterThan(getLeft('second'));
    expect(getLeft('second')).toBeGreaterThan(page.width / 2);
  });

  it('prints a placeholder with the ID of a missing photo', async () => {
    const card = await storeCard(runtime, { photos: buildPhotos(1) });
    await runtime.fileSystem.deleteEntry(
      getPhotoDirectoryUri(runtime.fileSystem, card.photos[0].id),
    );

    expect((await exportEntities([card])).text).toMatch(/Photo file missing\s+C1-P1/);
  });

  it.each([
    [1, 'letter'],
    [2, 'a4'],
    [3, 'letter'],
  ])(
    'clips none of twelve portrait photos at %i per row on %s paper',
    async (photosPerRow, paperSize) => {
      const photos = buildPhotos(12, { width: 240, height: 320 });

      const { pages } = await exportCard({ photos }, { photosPerRow, paperSize });

      const aspectRatios = pages
        .flatMap((page) => page.images)
        .map((box) => box.width / box.height);
      expect(aspectRatios).toEqual(Array(12).fill(expect.closeTo(0.75, 1.5)));
      expect(listBoxesInMargins(pages)).toEqual([]);
    },
  );

  it('clips no word of a 50,000-character card, which starts on page 1', async () => {
    const words = Array.from({ length: 5000 }, (_, index) => `word${10_000 + index}`);

    const { text, pages } = await exportCard({ text: words.join(' ') });

    expect(text.match(/word\d+/g)).toEqual(words);
    expect(pages[0].text).toContain(words[0]);
  });

  it('wraps a 300-character word in the text and in a caption', async () => {
    const card = { text: `${'W'.repeat(300)} [P3]\nRepair it.`, photos: buildPhotos(3) };

    const { text, pages } = await exportCard(card, { photosPerRow: 3 });

    expect(text.match(/W/g)).toHaveLength(600);
    expect(listBoxesInMargins(pages)).toEqual([]);
  });

  itWithTestData(
    'shows the photos of all eight EXIF orientations upright and unmirrored',
    async () => {
      const getSourcePath = (shortId) =>
        path.join(TEST_DATA_DIRECTORY, `exif-orientation/Landscape_${shortId}.jpg`);
      const readPixels = (filePath) =>
        sharp(filePath).resize(6, 4, { fit: 'fill' }).greyscale().raw().toBuffer();
      const card = await storeCard(runtime);
      for (let shortId = 1; shortId <= 8; shortId++) {
        await storePendingPhoto(
          runtime,
          { cardId: card.id, shortId },
          fs.readFileSync(getSourcePath(shortId)),
        );
      }

      const images = (await exportEntities([card])).pages.flatMap((page) => page.images);

      const expectedPixels = await readPixels(getSourcePath(1));
      expect(images).toHaveLength(8);
      for (const image of images) {
        const differences = (await readPixels(image.path)).map((value, index) =>
          Math.abs(value - expectedPixels[index]),
        );
        expect(Math.max(...differences)).toBeLessThan(12);
      }
    },
  );
});
