import fs from 'node:fs';
import { buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { readJsonFile } from '../../../dev/testing/readFiles';
import { readKmz } from '../../../dev/testing/readKmz';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { storeCard, storeReport } from '../../../dev/testing/storeEntities';
import { storeLargeCard } from '../../../dev/testing/storeLargeCard';
import { formatGpsCoverage } from '../../../exporters/kmz/formatGpsCoverage';
import { NO_LOCATION } from '../../../models/location/location';
import { getPhotoDirectoryUri } from '../../../models/photos/photo';
import { exportReport } from '../exportReport';
import { loadReportDocument } from '../loadReportDocument';

jest.setTimeout(180_000);

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function exportCards(cards, format) {
  const { id: reportId } = await storeReport(runtime, cards);
  const { files } = await exportReport(runtime, { reportId, format });
  return { reportId, files };
}

function expectSelfContained({ entries, placemarks }) {
  const paths = ['doc.kml', ...placemarks.flatMap((placemark) => placemark.paths)];
  expect(paths.sort()).toEqual(Object.keys(entries).sort());
}

describe('KMZ export', () => {
  it('acceptance check 7: a card without GPS inherits from one 30 min earlier', async () => {
    const site = { groupName: 'Northside', subgroupName: 'Pump house' };
    const cards = [
      await storeCard(runtime, {
        ...site,
        ...DEVICE_LOCATION,
        createdAt: '2027-03-01T16:00:00.000Z',
      }),
      await storeCard(runtime, { ...site, createdAt: '2027-03-01T16:30:00.000Z' }),
    ];

    const { files } = await exportCards(cards, 'kmz');

    expect((await readKmz(runtime.fileSystem, files[0].uri)).placemarks[1]).toMatchObject({
      coordinates: '-89.3838,43.0735',
      description: expect.stringContaining('inherited'),
      data: { cardId: cards[1].id, gps_source: 'inherited', accuracy_m: '' },
    });
  });

  it('acceptance check 8: 200 MB of photos give self-contained volumes of at most 80 MB', async () => {
    const cards = [];
    for (let index = 0; index < 10; index++) {
      cards.push(await storeLargeCard(runtime, 20_000_000));
    }

    const { reportId, files } = await exportCards(cards, 'kmz');

    const cardIds = [];
    for (const file of files) {
      const kmz = await readKmz(runtime.fileSystem, file.uri);
      expect(file.byteCount).toBeLessThanOrEqual(80_000_000);
      expectSelfContained(kmz);
      cardIds.push(...kmz.placemarks.map((placemark) => placemark.data.cardId));
    }
    expect(cardIds).toEqual(cards.map((card) => card.id));
    expect(files.at(-1).name).toMatch(/ part 4 of 4\.kmz$/);
    expect(await formatGpsCoverage(await loadReportDocument(runtime, reportId))).toContain(
      '4 volumes',
    );
  });

  it('writes unique entries for the same image on two cards', async () => {
    const cards = [
      await storeCard(runtime, { ...DEVICE_LOCATION, photos: buildPhotos(1) }),
      await storeCard(runtime, { ...DEVICE_LOCATION, photos: buildPhotos(1) }),
    ];
    const [source, destination] = cards.map(
      (card) => new URL(getPhotoDirectoryUri(runtime.fileSystem, card.photos[0].id)),
    );
    fs.cpSync(source, destination, { recursive: true });

    const { files } = await exportCards(cards, 'kmz');

    expectSelfContained(await readKmz(runtime.fileSystem, files[0].uri));
  });
});

describe('GIS bundle export', () => {
  it('acceptance check 9: observations have joined tags, both times and short field names', async () => {
    const card = await storeCard(runtime, { ...DEVICE_LOCATION, tags: ['pump', 'leak'] });

    const { files } = await exportCards([card], 'gis');

    const entries = await readZipEntries(runtime.fileSystem, files[0].uri);
    const [{ properties }] = JSON.parse(entries['observations.geojson']).features;
    expect(properties).toMatchObject({
      tags: 'pump|leak',
      create_utc: '2027-03-01T16:05:00.000Z',
      create_loc: '2027-03-01T10:05:00.000-06:00',
    });
    expect(Object.keys(properties).filter((name) => name.length > 10)).toEqual([]);
  });
});

describe('with Include coordinates off', () => {
  async function exportFiles(format) {
    const card = await storeCard(runtime, DEVICE_LOCATION);
    const report = await storeReport(runtime, [card], { includeCoordinates: false, kmz: true });
    return (await exportReport(runtime, { reportId: report.id, format })).files;
  }

  it('the JSON has no position', async () => {
    const [file] = await exportFiles('json');

    expect((await readJsonFile(runtime.fileSystem, file.uri)).cards).toMatchObject([NO_LOCATION]);
  });

  it.each(['kmz', 'json'])('the KMZ of a %s export keeps the position', async (format) => {
    const files = await exportFiles(format);

    const { placemarks } = await readKmz(runtime.fileSystem, files.at(-1).uri);
    expect(placemarks).toMatchObject([{ coordinates: '-89.3838,43.0735' }]);
  });
});
