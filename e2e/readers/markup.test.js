import { execFileSync } from 'node:child_process';
import {
  ARROW_PHOTOS,
  ARROW_TAIL,
  MAX_TIP_DISTANCE,
  measureTipDistance,
} from '../../dev/testing/arrowPhotos';
import { DEVICE_LOCATION } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { createPlainPhoto } from '../../dev/testing/readPixels';
import { readZipEntries } from '../../dev/testing/readZipEntries';
import { storeCard, storeReport } from '../../dev/testing/storeEntities';
import { storePendingPhoto } from '../../dev/testing/storePendingPhoto';
import { exportReport } from '../../services/reports/exportReport';
import { exportAndReadPages, OUTPUTS } from './readPages';

let runtime;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
  const card = await storeCard(runtime, DEVICE_LOCATION);
  for (const [index, photo] of ARROW_PHOTOS.entries()) {
    const { x: x2, y: y2 } = photo.target;
    const markup = [{ type: 'arrow', x1: ARROW_TAIL.x, y1: ARROW_TAIL.y, x2, y2 }];
    const fields = { cardId: card.id, shortId: index + 1, markup };
    await storePendingPhoto(runtime, fields, await createPlainPhoto(photo));
  }
  report = await storeReport(runtime, [card]);
});

async function assertArrowsOnTarget(images) {
  for (const photo of ARROW_PHOTOS) {
    expect(await measureTipDistance(images, photo)).toBeLessThan(MAX_TIP_DISTANCE);
  }
}

describe('each arrow points at its target', () => {
  it.each(OUTPUTS)('on the rendered page of the $name', async (output) => {
    const { pdfPath } = await exportAndReadPages(runtime, report.id, output);

    const page = execFileSync('pdftoppm', ['-png', '-r', '100', '-singlefile', pdfPath]);

    await assertArrowsOnTarget([page]);
  });

  it.each(['kmz', 'gis'])('in the images of the %s export', async (format) => {
    const { files } = await exportReport(runtime, { reportId: report.id, format });

    const entries = Object.entries(await readZipEntries(runtime.fileSystem, files[0].uri));

    await assertArrowsOnTarget(
      entries.filter(([name]) => name.endsWith('.jpg')).map(([, bytes]) => bytes),
    );
  });
});
