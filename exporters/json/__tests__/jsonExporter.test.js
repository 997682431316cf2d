import { createNodeAdapters } from '../../../dev/fakes/createNodeAdapters';
import { buildActivity, buildCard, buildEvent, buildPhotos } from '../../../dev/testing/builders';
import { EXPORT_DATE } from '../../../dev/testing/createReportDocument';
import { exportEntities } from '../../../dev/testing/exportEntities';
import { readBase64File, readJsonFile } from '../../../dev/testing/readFiles';
import { readZipEntries } from '../../../dev/testing/readZipEntries';
import { exportSchema } from '../../../models/packets/dataSchema';
import { jsonExporter } from '../index';
import { splitDataArchive } from '../splitDataArchive';

let adapters;

beforeEach(async () => {
  adapters = await createNodeAdapters();
});

afterEach(() => adapters.dispose());

function buildEntities() {
  const events = [buildEvent({ note: 'Valve open', photos: buildPhotos(1) })];
  return [buildActivity({ events }), buildCard({ text: 'Leak [p1]', photos: buildPhotos(1) })];
}

async function exportJson(documentOptions) {
  const { files } = await exportEntities(adapters, jsonExporter, {
    entities: buildEntities(),
    summary: { text: 'The seal leaks (C2-P1).' },
    ...documentOptions,
  });
  return readJsonFile(adapters.fileSystem, files[0].uri);
}

async function exportZip(documentOptions) {
  const { document, files } = await exportEntities(adapters, jsonExporter, {
    entities: [buildCard({ photos: buildPhotos(1, { width: 1600, height: 1200 }) })],
    options: { includePhotos: true },
    ...documentOptions,
  });
  const entries = await readZipEntries(adapters.fileSystem, files[0].uri);
  return { document, entries, photo: JSON.parse(entries['data.json']).cards[0].photos[0] };
}

describe('jsonExporter', () => {
  it.each([true, false])('matches the schema with includeTimestamps=%s', async (value) => {
    const data = await exportJson({ report: { includeTimestamps: value } });

    // parse() removes unknown keys, so equality also rules out keys that the schema lacks.
    expect(exportSchema.parse(data)).toEqual(data);
  });

  it('writes cards in report order', async () => {
    const data = await exportJson({ entities: ['B', 'A'].map((text) => buildCard({ text })) });

    expect(data.cards.map((card) => card.text)).toEqual(['B', 'A']);
  });

  it('keeps references in text as typed', async () => {
    expect((await exportJson()).cards[0].text).toBe('Leak [p1]');
  });

  it('gives each photo its ID in the report', async () => {
    expect(await exportJson()).toMatchObject({
      activities: [{ events: [{ photos: [{ reference: 'C1-P1', file: null }] }] }],
      cards: [{ photos: [{ reference: 'C2-P1', file: null }] }],
    });
  });

  it('keeps the keys group and subgroup when the labels are renamed', async () => {
    const labels = { group: 'Client', subgroup: 'Site' };
    const entities = [buildCard({ groupName: 'Northside', subgroupName: 'Pump house' })];

    expect(await exportJson({ labels, entities })).toMatchObject({
      labels,
      cards: [{ group: 'Northside', subgroup: 'Pump house' }],
    });
  });

  it('writes no date with timestamps off', async () => {
    const data = await exportJson({ report: { includeTimestamps: false } });

    expect(JSON.stringify(data)).not.toMatch(/\d{4}-\d{2}-\d{2}/);
  });

  it('adds the running interval to accumulatedSec with timestamps off', async () => {
    const lastStartedAt = new Date(EXPORT_DATE - 3_600_000).toISOString();
    const entities = [buildActivity({ state: 'running', accumulatedSec: 600, lastStartedAt })];

    const data = await exportJson({ entities, report: { includeTimestamps: false } });

    expect(data.activities[0].accumulatedSec).toBe(4200);
  });

  it('leaves out the summary when includeSummary is off', async () => {
    const data = await exportJson({ report: { includeSummary: false } });

    expect(data.reports[0].summary).toBeNull();
  });

  it('stores the full rendition at the path in `file` with includePhotos', async () => {
    const { document, entries, photo } = await exportZip();

    const expected = await readBase64File(
      adapters.fileSystem,
      document.items[0].photos[0].files.full.uri,
    );
    expect(entries[photo.file].toString('base64')).toBe(expected);
  });

  it('sets `file` to null for a missing photo', async () => {
    const { photo } = await exportZip({ missingReferences: ['C1-P1'] });

    expect(photo.file).toBeNull();
  });
});

describe('splitDataArchive', () => {
  it('continues in a second zip after 2 GB', () => {
    const photoEntries = ['a.jpg', 'b.jpg'].map((name) => ({ name, byteCount: 1_000_000_000 }));

    const volumes = splitDataArchive({ text: '{}' }, photoEntries);

    expect(volumes).toMatchObject([
      [{ name: 'data.json' }, { name: 'a.jpg' }],
      [{ name: 'b.jpg' }],
    ]);
  });
});
