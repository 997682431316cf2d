import sharp from 'sharp';
import { createNodeAdapters } from '../../../dev/fakes/createNodeAdapters';
import {
  buildActivity,
  buildCard,
  buildPhotos,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { exportEntities } from '../../../dev/testing/exportEntities';
import { readKmz } from '../../../dev/testing/readKmz';
import { kmzExporter } from '../index';

let adapters;

beforeEach(async () => {
  adapters = await createNodeAdapters();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await adapters.dispose();
});

async function exportKmz(documentOptions) {
  const { files } = await exportEntities(adapters, kmzExporter, documentOptions);
  return readKmz(adapters.fileSystem, files[0].uri);
}

async function exportPlacemark(cardOverrides, documentOptions) {
  const entities = [buildCard({ ...DEVICE_LOCATION, ...cardOverrides })];
  return (await exportKmz({ entities, ...documentOptions })).placemarks[0];
}

describe('kmzExporter', () => {
  it('writes a placemark only for a card with GPS', async () => {
    const entities = [buildCard(), buildActivity(), buildCard(DEVICE_LOCATION)];

    const { placemarks } = await exportKmz({ entities });

    expect(placemarks.map(({ name }) => name)).toEqual(['C3 Seal leaks at the flange.']);
  });

  it('writes the data of the card as ExtendedData', async () => {
    const { data } = await exportPlacemark({
      id: 'card-1',
      text: 'Leak [P2]',
      groupName: 'Northside',
      subgroupId: 'subgroup-1',
      subgroupName: 'Pump house',
      tags: ['pump', 'leak'],
      photos: buildPhotos(2),
    });

    expect(data).toEqual({
      cardId: 'card-1',
      card_no: '1',
      text: 'Leak C1-P2',
      tags: 'pump|leak',
      photos: 'C1-P1|C1-P2',
      group: 'Northside',
      subgroup: 'Pump house',
      siteId: 'subgroup-1',
      create_utc: '2027-03-01T16:05:00.000Z',
      create_loc: '2027-03-01T10:05:00.000-06:00',
      update_utc: '2027-03-01T16:05:00.000Z',
      lat: '43.0735',
      lon: '-89.3838',
      accuracy_m: '4.5',
      altitude_m: '271.2',
      alt_datum: 'msl',
      gps_source: 'device',
    });
  });

  it('shows the labels, tags and local times in the balloon', async () => {
    const { balloon } = await exportPlacemark(
      { groupName: 'Northside', tags: ['pump', 'leak'] },
      { labels: { group: 'Client', subgroup: 'Site' } },
    );

    const rows = Array.from(balloon.getElementsByTagName('tr'), (row) =>
      Array.from(row.childNodes, (cell) => cell.textContent).join(': '),
    );
    expect(rows).toEqual([
      'Client: Northside',
      'Tags: pump, leak',
      'Created: 1 Mar 2027, 10:05',
      'Updated: 1 Mar 2027, 10:05',
      'Position: 43.073500, -89.383800',
      'GPS: ±5 m · altitude 271 m',
    ]);
  });

  it.each(['Smith & Sons', 'a]]>b', '<img src=x>'])('shows %s as typed', async (text) => {
    const { balloon } = await exportPlacemark({ text, groupName: text, tags: [text] });

    expect(balloon.getElementsByTagName('p')[0].textContent).toBe(text);
  });

  it('escapes text that a viewer would replace as a KML entity', async () => {
    const { description } = await exportPlacemark({ text: '$[name]' });

    expect(description).toContain('&#36;[name]');
  });

  it('writes decimal points in a German locale', async () => {
    jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function formatInGerman() {
      return new Intl.NumberFormat('de-DE').format(this);
    });

    expect((await exportPlacemark({ lat: 52.52, lon: 13.405 })).coordinates).toBe('13.405,52.52');
  });

  it.each([
    [0, 100, '100,0'],
    [1e-7, -10, '-10,0.0000001'],
  ])('writes lat=%d, lon=%d as %s', async (lat, lon, expected) => {
    expect((await exportPlacemark({ lat, lon })).coordinates).toBe(expected);
  });

  it('links a 400 px thumbnail to the full rendition', async () => {
    const photos = buildPhotos(1, { width: 1600, height: 1200 });

    const kmz = await exportKmz({ entities: [buildCard({ ...DEVICE_LOCATION, photos })] });

    const images = kmz.placemarks[0].paths.map((path) => sharp(kmz.entries[path]).metadata());
    expect(await Promise.all(images)).toMatchObject([{ width: 400 }, { width: 1600 }]);
  });

  it('shows the caption of a photo as typed, after its ID', async () => {
    const { balloon } = await exportPlacemark({
      photos: buildPhotos(1, { caption: 'Gap <2 mm & rust' }),
    });

    expect(balloon.getElementsByTagName('p')[1].textContent).toBe('C1-P1: Gap <2 mm & rust');
  });

  it('shows the UTC offsets if the cards have different ones', async () => {
    const entities = [-300, -360].map((utcOffsetMinutes) =>
      buildCard({ ...DEVICE_LOCATION, utcOffsetMinutes }),
    );

    const { placemarks } = await exportKmz({ entities });

    expect(placemarks).toMatchObject([
      { description: expect.stringContaining('11:05 UTC-05:00') },
      { description: expect.stringContaining('10:05 UTC-06:00') },
    ]);
  });

  it('names a missing photo instead of linking it', async () => {
    const placemark = await exportPlacemark(
      { photos: buildPhotos(1) },
      { missingReferences: ['C1-P1'] },
    );

    expect(placemark.description).toContain('C1-P1 (photo missing)');
    expect(placemark.paths).toEqual([]);
  });

  it('rejects a report without GPS before it writes a file', async () => {
    const { fileSystem } = adapters;

    await expect(exportKmz({ entities: [buildCard()] })).rejects.toThrow('No card in this report');
    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
  });
});
