import fs from 'node:fs';
import sharp from 'sharp';
import { createSamplePhoto } from '../../../dev/sampleData/createSamplePhoto';
import {
  buildEvent,
  buildPhoto,
  buildPhotos,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listCacheFiles } from '../../../dev/testing/listCacheFiles';
import { readDocx } from '../../../dev/testing/readDocx';
import { storeActivity, storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { storePendingPhoto } from '../../../dev/testing/storePendingPhoto';
import { PRINT_TIMEOUT_MS } from '../../../exporters/pdf/printHtml';
import { getPhotoUri } from '../../../models/photos/photo';
import { listReportItems, replaceReportItems } from '../../../storage/reportItems';
import { estimateReportExport } from '../estimateReportExport';
import { exportReport } from '../exportReport';
import { saveSummary } from '../saveSummary';

const CAMERA_SIZE = { width: 1600, height: 1200 };

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});
afterEach(() => jest.useRealTimers());

/** Stores a report of one card, and returns its id. */
async function storeCardReport(cardOverrides, reportOverrides) {
  const card = await storeCard(runtime, cardOverrides);
  return (await storeReport(runtime, [card], reportOverrides)).id;
}

async function exportDocx(reportId) {
  const { files } = await exportReport(runtime, { reportId, format: 'docx' });
  return readDocx(runtime.fileSystem, files[0].uri);
}

describe('exportReport', () => {
  it('converts a pending photo first', async () => {
    const card = await storeCard(runtime);
    await storePendingPhoto(runtime, { cardId: card.id }, await createSamplePhoto());

    const { entries } = await exportDocx((await storeReport(runtime, [card])).id);

    expect(Object.keys(entries)).toContain('word/media/C1-P1.jpg');
  });

  it('exports a card photo and an event photo, each with an ID', async () => {
    const card = await storeCard(runtime, { photos: buildPhotos(1) });
    const activity = await storeActivity(runtime, {
      events: [buildEvent({ photos: buildPhotos(1) })],
    });

    const { entries } = await exportDocx((await storeReport(runtime, [card, activity])).id);

    expect(Object.keys(entries).slice(-2)).toEqual([
      'word/media/C1-P1.jpg',
      'word/media/C2-P1.jpg',
    ]);
  });

  it.each([
    ['kmz', ['1 full-size photo is damaged and may not open: C1-P1.']],
    ['docx', []],
  ])('with a truncated original, gives a %s file the omissions %j', async (format, expected) => {
    const photo = buildPhoto();
    const reportId = await storeCardReport({ ...DEVICE_LOCATION, photos: [photo] });
    fs.truncateSync(new URL(getPhotoUri(runtime.fileSystem, photo.id, 'full')), 1000);

    const { files } = await exportReport(runtime, { reportId, format });

    expect(files[0].omissions).toEqual(expected);
  });

  it('rejects a deleted report', async () => {
    await expect(exportDocx('unknown-id')).rejects.toThrow('This report was deleted');
  });

  it('ends without a file when a print job never returns', async () => {
    const reportId = await storeCardReport();
    jest.useFakeTimers({ advanceTimers: true });
    runtime.pdfRenderer.renderPdf = () => {
      jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
      return new Promise(() => {});
    };

    await expect(exportReport(runtime, { reportId, format: 'pdf' })).rejects.toThrow('too long');
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});

describe('after card 3 moves to position 1', () => {
  let paragraphs;

  beforeEach(async () => {
    const cards = [];
    for (const name of ['Pump', 'Valve', 'Roof']) {
      cards.push(await storeCard(runtime, { text: `${name} [P1]`, photos: buildPhotos(1) }));
    }
    const { id } = await storeReport(runtime, cards);
    await saveSummary(runtime, id, 'Worst: C3-P1');
    const [first, second, third] = await listReportItems(runtime.database, id);
    await replaceReportItems(runtime.database, id, [third, first, second]);
    ({ paragraphs } = await exportDocx(id));
  });

  it('acceptance check 6: the order matches and the photo IDs are renumbered', () => {
    expect(paragraphs.filter((text) => /^\d\. \w+ C\d-P1$/.test(text))).toEqual([
      '1. Roof C1-P1',
      '2. Pump C2-P1',
      '3. Valve C3-P1',
    ]);
  });

  it('the saved summary cites the same photo by its new ID', () => {
    expect(paragraphs).toContain('Worst: C1-P1');
  });
});

describe('Small photos', () => {
  let reportId;

  beforeEach(async () => {
    reportId = await storeCardReport({ photos: [buildPhoto(CAMERA_SIZE)] }, { photoSize: 'small' });
  });

  it('have a long edge of 800 px', async () => {
    const { entries } = await exportDocx(reportId);

    expect(await sharp(entries['word/media/C1-P1.jpg']).metadata()).toMatchObject({
      width: 800,
      height: 600,
    });
  });

  it('keep a panorama wider than 800 px', async () => {
    const photos = [buildPhoto({ width: 1200, height: 240 })];

    const { entries } = await exportDocx(await storeCardReport({ photos }, { photoSize: 'small' }));

    expect((await sharp(entries['word/media/C1-P1.jpg']).metadata()).width).toBe(1200);
  });

  it('are deleted after the export', async () => {
    await exportDocx(reportId);

    expect(await listCacheFiles(runtime.fileSystem)).toEqual([expect.stringMatching(/\.docx$/)]);
  });

  it('leave no file when the disk fills up', async () => {
    runtime.fileSystem.setAvailableBytes(100);
    jest.spyOn(runtime.fileSystem, 'getAvailableBytes').mockReturnValueOnce(Infinity);

    await expect(exportDocx(reportId)).rejects.toThrow('Not enough space');
    expect(await listCacheFiles(runtime.fileSystem)).toEqual([]);
  });
});

describe('mapping toggles', () => {
  async function exportWithToggles(format, cardOverrides) {
    const reportId = await storeCardReport(cardOverrides, { kmz: true, gisBundle: true });
    const { files, skippedFormats } = await exportReport(runtime, { reportId, format });
    return { formats: files.map((file) => file.format), skippedFormats };
  }

  it('add their files to a document', async () => {
    expect(await exportWithToggles('docx', DEVICE_LOCATION)).toEqual({
      formats: ['docx', 'kmz', 'gis'],
      skippedFormats: [],
    });
  });

  it('add nothing to a mapping format', async () => {
    expect((await exportWithToggles('kmz', DEVICE_LOCATION)).formats).toEqual(['kmz']);
  });

  it('skip the KMZ of a report without GPS, and give the reason', async () => {
    expect(await exportWithToggles('docx')).toEqual({
      formats: ['docx', 'gis'],
      skippedFormats: [{ format: 'kmz', reason: expect.stringContaining('GPS') }],
    });
  });
});

describe('estimateReportExport', () => {
  async function estimateFormats(reportOverrides) {
    const reportId = await storeCardReport({ photos: [buildPhoto(CAMERA_SIZE)] }, reportOverrides);
    jest.spyOn(runtime.fileSystem, 'getFileSize').mockReturnValue(20_000_000);
    return (await estimateReportExport(runtime, { reportId })).formats;
  }

  it('flags a PDF over 18 MB, with its estimate for Small photos', async () => {
    expect((await estimateFormats()).pdf).toMatchObject({
      isTooLargeToEmail: true,
      smallByteCount: expect.closeTo(7_500_000, -6),
    });
  });

  it('estimates a report that already has Small photos at that size', async () => {
    expect((await estimateFormats({ photoSize: 'small' })).pdf).toMatchObject({
      byteCount: expect.closeTo(7_500_000, -6),
      smallByteCount: null,
    });
  });

  it('has no Small estimate for a format that ignores the photo size', async () => {
    expect((await estimateFormats()).json.smallByteCount).toBeNull();
  });
});
