import fs from 'node:fs';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { buildPhotos } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard, storeReport } from '../../dev/testing/storeEntities';
import { listImagePlacements } from '../../exporters/pdf/listImagePlacements';
import { itWithTestData, TEST_DATA_DIRECTORY } from './programs';
import { readLinks } from './readLinks';
import { exportAndReadPages, listPhotoIds, PDF_OUTPUTS } from './readPages';

describe.each(PDF_OUTPUTS)('a $name', (output) => {
  async function exportCard(text) {
    const runtime = await createTestRuntime();
    const card = await storeCard(runtime, { text, photos: buildPhotos(2) });
    const report = await storeReport(runtime, [card]);
    const result = await exportAndReadPages(runtime, report.id, output);
    return { ...result, ...(await readLinks(result)) };
  }

  it.each([
    ['PDF operators', ') Q q ( [P1] 9 0 0 9 0 0 cm /X1 Do \\ [P2] (('],
    ['emoji', '🔧 [P1] 🚧👷🏽‍♀️ [P2] ⚠️'],
  ])('places its photos and links around %s in the text', async (_, text) => {
    const { pages, links } = await exportCard(`Leak\n${text}`);

    expect(listPhotoIds(pages)).toEqual(['C1-P1', 'C1-P2']);
    expect(links).toEqual([
      { text: 'C1-P1', target: 'photo C1-P1' },
      { text: 'C1-P2', target: 'photo C1-P2' },
      { text: 'C1-P1', target: 'C1-P1' },
      { text: 'C1-P2', target: 'C1-P2' },
    ]);
  });

  it('keeps 2,000 links in one paragraph, also at line ends and page ends', async () => {
    const { pages, links } = await exportCard('[P1] ([P2]), '.repeat(1000));

    expect(pages.length).toBeGreaterThan(3);
    expect(links.slice(0, 2000)).toEqual(
      Array(1000)
        .fill([
          { text: 'C1-P1', target: 'photo C1-P1' },
          { text: '(C1-P2),', target: 'photo C1-P2' },
        ])
        .flat(),
    );
  });
});

itWithTestData('the content stream reader finds the image of a PDF written by Quartz', async () => {
  const bytes = fs.readFileSync(path.join(TEST_DATA_DIRECTORY, 'quartz-pdf/agenda.pdf'));
  const pdf = await PDFDocument.load(new Uint8Array(bytes));

  const placements = pdf.getPages().flatMap(listImagePlacements);

  // The stream holds `81.12643 0 0 81.36 84.48 651.6 cm /Im1 Do`.
  const box = { left: 84.48, bottom: 651.6, right: expect.closeTo(165.606), top: 732.96 };
  expect(placements).toMatchObject([{ widthPx: 81, heightPx: 82, box }]);
});
