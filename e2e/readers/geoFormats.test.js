import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildPhotos, DEVICE_LOCATION } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { readZipEntries } from '../../dev/testing/readZipEntries';
import { storeCard, storeReport } from '../../dev/testing/storeEntities';
import { storeLargeCard } from '../../dev/testing/storeLargeCard';
import { exportReport } from '../../services/reports/exportReport';
import { itWithTestData, runWithoutWarning, TEST_DATA_DIRECTORY } from './programs';

const TEXT = 'Smith & Sons a]]>b <img src=x>\nMiejscowość, "A" 漏水 تسرب 🔧';
const POINT = { type: 'Point', coordinates: [-89.3838, 43.0735] };

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

/** Returns the features of `dataset` as GDAL reads them. */
function readFeatures(dataset) {
  const geoJson = runWithoutWarning('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', dataset]);
  return JSON.parse(geoJson).features;
}

function readFeatureCount(dataset) {
  const summary = runWithoutWarning('ogrinfo', ['-ro', '-al', '-so', dataset]);
  return Number(summary.match(/Feature Count: (\d+)/)[1]);
}

async function exportCards(cards, format) {
  const { id: reportId } = await storeReport(runtime, cards, { title: 'Unit 3/4: <roof>' });
  return (await exportReport(runtime, { reportId, format })).files;
}

/** Exports one card with a device fix, one that inherits it, and one without GPS. */
async function exportSiteVisit(format) {
  const site = { text: TEXT, groupName: 'Smith & Sons', subgroupName: 'Pump house' };
  const cards = [
    await storeCard(runtime, {
      ...site,
      ...DEVICE_LOCATION,
      tags: ['pump', 'leak'],
      photos: buildPhotos(2),
    }),
    await storeCard(runtime, site),
    await storeCard(runtime, { text: TEXT }),
  ];
  return (await exportCards(cards, format))[0];
}

describe('KMZ', () => {
  itWithTestData('validates against the OGC KML 2.2 schema', async () => {
    const entries = await readZipEntries(runtime.fileSystem, (await exportSiteVisit('kmz')).uri);
    const schemaPath = path.join(TEST_DATA_DIRECTORY, 'kml-xsd/ogckml22.xsd');

    const { stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, '-'], {
      input: entries['doc.kml'],
      encoding: 'utf8',
    });

    expect(stderr).toBe('- validates\n');
  });

  it('gives GDAL the position and the data of each placemark', async () => {
    const { uri } = await exportSiteVisit('kmz');

    expect(readFeatures(fileURLToPath(uri))).toMatchObject([
      { geometry: POINT, properties: { text: TEXT, tags: 'pump|leak', gps_source: 'device' } },
      { geometry: POINT, properties: { group: 'Smith & Sons', gps_source: 'inherited' } },
    ]);
  });

  it('opens volume by volume in ogrinfo', async () => {
    const cards = [];
    for (let index = 0; index < 8; index++) {
      cards.push(await storeLargeCard(runtime, 25_000_000));
    }

    const files = await exportCards(cards, 'kmz');

    expect(files.map(({ uri }) => readFeatureCount(fileURLToPath(uri)))).toEqual([3, 3, 2]);
  });
});

describe('GIS bundle', () => {
  let bundleUri;

  beforeEach(async () => {
    bundleUri = (await exportSiteVisit('gis')).uri;
  });

  function getDataset(fileName) {
    return `/vsizip/${fileURLToPath(bundleUri)}/${fileName}`;
  }

  it.each([
    ['observations.geojson', 2],
    ['sites.geojson', 1],
    ['attachments.csv', 2],
  ])('has a %s in which ogrinfo counts %d', (fileName, expected) => {
    expect(readFeatureCount(getDataset(fileName))).toBe(expected);
  });

  it('gives GDAL the text of nonspatial.csv as typed', () => {
    expect(readFeatures(getDataset('nonspatial.csv'))).toMatchObject([
      { properties: { text: TEXT } },
    ]);
  });

  it.each(['observations.geojson', 'sites.geojson'])(
    'converts %s to a shapefile with the same field names and values',
    async (fileName) => {
      const shapefilePath = fileURLToPath(`${runtime.fileSystem.cacheDirectory}output.shp`);
      const options = ['-lco', 'ENCODING=UTF-8', '-oo', 'DATE_AS_STRING=YES'];

      runWithoutWarning('ogr2ogr', [...options, shapefilePath, getDataset(fileName)]);

      const entries = await readZipEntries(runtime.fileSystem, bundleUri);
      expect(readFeatures(shapefilePath)[0]).toEqual(JSON.parse(entries[fileName]).features[0]);
    },
  );
});
