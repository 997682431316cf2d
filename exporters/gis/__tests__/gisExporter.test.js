import Papa from 'papaparse';
import sharp from 'sharp';
import { createNodeAdapters } from '../../../dev/fakes/createNodeAdapters';
import {
  buildActivity,
  buildCard,
  buildPhotos,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { exportEntities } from '../../../dev/testing/exportEntities';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { gisExporter } from '../index';

const SITE = { groupName: 'Northside', subgroupId: 'subgroup-1', subgroupName: 'Pump house' };

let adapters;

beforeEach(async () => {
  adapters = await createNodeAdapters();
});

afterEach(() => adapters.dispose());

async function exportBundle(entities, documentOptions) {
  const { files } = await exportEntities(adapters, gisExporter, { entities, ...documentOptions });
  return readZipEntries(adapters.fileSystem, files[0].uri);
}

/** Returns the rows of a CSV file, or the properties of the features of a GeoJSON file. */
function readRecords(bundle, fileName) {
  const text = bundle[fileName].toString();
  return fileName.endsWith('.csv')
    ? Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data
    : JSON.parse(text).features.map((feature) => feature.properties);
}

function readCoordinates(bundle, fileName) {
  return JSON.parse(bundle[fileName]).features.map((feature) => feature.geometry.coordinates);
}

function buildSiteCard(overrides) {
  return buildCard({ ...SITE, ...DEVICE_LOCATION, ...overrides });
}

describe('gisExporter', () => {
  it('writes the five tables and the images', async () => {
    expect(Object.keys(await exportBundle([buildCard({ photos: buildPhotos(1) })]))).toEqual([
      'observations.geojson',
      'sites.geojson',
      'nonspatial.csv',
      'attachments.csv',
      'data_dictionary.csv',
      'images/C1-P1.jpg',
    ]);
  });

  it('writes an observation as [longitude, latitude]', async () => {
    const bundle = await exportBundle([buildSiteCard()]);

    expect(readCoordinates(bundle, 'observations.geojson')).toEqual([[-89.3838, 43.0735]]);
  });

  it('lists a card without GPS and subgroup only in nonspatial.csv', async () => {
    const card = buildCard();

    const bundle = await exportBundle([card, buildSiteCard()]);

    const fileNames = Object.keys(bundle).filter((name) => bundle[name].includes(card.id));
    expect(fileNames).toEqual(['nonspatial.csv']);
  });

  it('writes a site as the centroid of its device fixes', async () => {
    const bundle = await exportBundle([
      buildSiteCard({ lat: 10, lon: 20 }),
      buildSiteCard({ lat: 12, lon: 24 }),
      buildSiteCard({ lat: 12, lon: 24, gpsSource: 'inherited' }),
      buildCard(DEVICE_LOCATION),
    ]);

    expect(readCoordinates(bundle, 'sites.geojson')).toEqual([[22, 11]]);
  });

  it('excludes a coarse fix from the centroid', async () => {
    const bundle = await exportBundle([
      buildSiteCard({ lat: 10, lon: 20 }),
      buildSiteCard({ lat: 12, lon: 24, accuracyM: 900 }),
    ]);

    expect(readCoordinates(bundle, 'sites.geojson')).toEqual([[20, 10]]);
  });

  it('computes the centroid of a site that spans the antimeridian', async () => {
    const bundle = await exportBundle([179.5, -178.5].map((lon) => buildSiteCard({ lat: 0, lon })));

    expect(readCoordinates(bundle, 'sites.geojson')).toEqual([[-179.5, 0]]);
  });

  it('links each attachment to its card and its report rendition', async () => {
    const card = buildCard({ photos: buildPhotos(1, { width: 1600, height: 1200 }) });

    const bundle = await exportBundle([card]);

    const [attachment] = readRecords(bundle, 'attachments.csv');
    expect(attachment).toMatchObject({ photoId: card.photos[0].id, cardId: card.id });
    expect((await sharp(bundle[attachment.file]).metadata()).width).toBe(1280);
  });

  it('writes the caption as the last column of attachments.csv', async () => {
    const card = buildCard({ photos: buildPhotos(1, { caption: 'Flange, "north"' }) });

    const [attachment] = readRecords(await exportBundle([card]), 'attachments.csv');

    expect(Object.entries(attachment).at(-1)).toEqual(['caption', 'Flange, "north"']);
  });

  it('leaves `file` empty for a missing photo', async () => {
    const card = buildCard({ photos: buildPhotos(1) });

    const bundle = await exportBundle([card], { missingReferences: ['C1-P1'] });

    expect(readRecords(bundle, 'attachments.csv')).toMatchObject([{ file: '' }]);
  });

  it('defines every field of every file in the data dictionary', async () => {
    const bundle = await exportBundle([buildSiteCard(), buildCard({ photos: buildPhotos(1) })]);

    const expected = Object.keys(bundle)
      .filter((file) => !file.startsWith('images/'))
      .flatMap((file) =>
        Object.keys(readRecords(bundle, file)[0]).map((field) => ({ file, field })),
      );
    expect(readRecords(bundle, 'data_dictionary.csv')).toMatchObject(expected);
  });

  it('uses the labels as headings in the data dictionary', async () => {
    const labels = { group: 'Client', subgroup: 'Plant' };

    const bundle = await exportBundle([buildSiteCard()], { labels });

    const rows = readRecords(bundle, 'data_dictionary.csv');
    expect(Object.fromEntries(rows.map((row) => [row.field, row.heading]))).toMatchObject(labels);
  });

  it('leaves the time fields empty with timestamps off', async () => {
    const bundle = await exportBundle([buildSiteCard()], { report: { includeTimestamps: false } });

    expect(readRecords(bundle, 'observations.geojson')).toMatchObject([
      { create_utc: null, create_loc: null, update_utc: null },
    ]);
  });

  it('rejects a report that holds only activities', async () => {
    await expect(exportBundle([buildActivity()])).rejects.toThrow('This report has no cards');
  });
});
