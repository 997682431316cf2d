import { createNodeAdapters } from '../../dev/fakes/createNodeAdapters';
import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhoto,
  buildPhotos,
  buildReportContent,
  DEVICE_LOCATION,
} from '../../dev/testing/builders';
import { createReportDocument } from '../../dev/testing/createReportDocument';
import { sumBy } from '../../utils/sumBy';
import { buildReportDocument } from '../buildReportDocument';
import * as referenceResolver from '../resolveReferences';

let adapters;

beforeAll(async () => {
  adapters = await createNodeAdapters();
});
afterAll(() => adapters.dispose());

function createDocument(options) {
  return createReportDocument(adapters.fileSystem, options);
}

async function createItem(entity, options) {
  return (await createDocument({ entities: [entity], ...options })).items[0];
}

describe('buildReportDocument', () => {
  it('builds photo IDs from sortOrder and shortId', async () => {
    const card = buildCard({ photos: [buildPhoto({ shortId: 13 })] });

    const { items } = await createDocument({ entities: [buildCard(), card] });

    expect(items[1].photos[0].reference).toBe('C2-P13');
  });

  it.each([
    ['Leak [P1].', 'Leak C1-P1.'],
    ['Leak ([p2])', 'Leak (C1-P2)'],
    ['Leak[P1][P2]here', 'Leak C1-P1 C1-P2 here'],
    ['Leak[P9]here', 'Leak[P9]here'],
    ['one\r\ntwo\rthree\vfour\ffive', 'one\ntwo\nthree\nfour\nfive'],
  ])('prints the text %j as %j', async (text, expectedText) => {
    const item = await createItem(buildCard({ text, photos: buildPhotos(2) }));

    expect(item.text).toBe(expectedText);
  });

  it('resolves a reference in an event note to the photo of another event', async () => {
    const events = [buildEvent({ photos: buildPhotos(1) }), buildEvent({ note: 'As in [P1]' })];

    const item = await createItem(buildActivity({ events }));

    expect(item.events[1].text).toBe('As in C1-P1');
  });

  it('resolves each of 1,000 notes against only the photo that it references', async () => {
    const resolveReferences = jest.spyOn(referenceResolver, 'resolveReferences');
    const events = buildPhotos(1000).map((photo) =>
      buildEvent({ note: `Gauge [P${photo.shortId}]`, photos: [photo] }),
    );
    const content = buildReportContent({ entities: [buildActivity({ events })] });

    await buildReportDocument({ content, fileSystem: { getFileSize: () => 1 } });

    expect(sumBy(resolveReferences.mock.calls, ([, photos]) => photos.length)).toBe(1000);
  });

  it('merges the events of an activity into its description', async () => {
    expect((await createItem(buildActivity())).description).toBe('Pump test ran 42 min');
  });

  it('copies the location of a card with GPS', async () => {
    expect((await createItem(buildCard(DEVICE_LOCATION))).location).toEqual(DEVICE_LOCATION);
  });

  it('sets location to null for a card without GPS', async () => {
    expect((await createItem(buildCard())).location).toBeNull();
  });

  it('sets files to null for a photo whose files are missing', async () => {
    const card = buildCard({ photos: buildPhotos(2) });

    const item = await createItem(card, { missingReferences: ['C1-P1'] });

    expect(item.photos.map((photo) => photo.files === null)).toEqual([true, false]);
  });

  it('sets files to null for a pending photo', async () => {
    const item = await createItem(buildCard({ photos: [buildPhoto({ status: 'pending' })] }));

    expect(item.photos[0].files).toBeNull();
  });

  it('sets every time to null when includeTimestamps is false', async () => {
    const { exportedAt, items } = await createDocument({
      entities: [buildCard(), buildActivity()],
      report: { includeTimestamps: false },
    });

    const times = [exportedAt, items[0].createdAt, items[0].updatedAt, items[1].events[0].at];
    expect(times).toEqual([null, null, null, null]);
  });

  it('holds no position when includeCoordinates is false', async () => {
    const point = { lat: DEVICE_LOCATION.lat, lon: DEVICE_LOCATION.lon };
    const entities = [
      buildCard({ ...DEVICE_LOCATION, photos: buildPhotos(1, point) }),
      buildActivity({ events: [buildEvent({ ...point, photos: buildPhotos(1, point) })] }),
    ];

    const document = await createDocument({ entities, report: { includeCoordinates: false } });

    expect(JSON.stringify(document)).not.toMatch(/43\.0735|89\.3838|271\.2/);
  });

  it.each([
    [[-360, -360], false],
    [[-300, -360], true],
  ])('with the UTC offsets %j, sets includeOffset to %s', async (offsets, expected) => {
    const events = offsets.map((utcOffsetMinutes) => buildEvent({ utcOffsetMinutes }));

    const item = await createItem(buildActivity({ events }));

    expect(item.events.map((event) => event.at.includeOffset)).toEqual([expected, expected]);
  });

  it('lists the referenced numbers that no photo has', async () => {
    const item = await createItem(buildCard({ text: '[P1] [P3]', photos: buildPhotos(2) }));

    expect(item.missingShortIds).toEqual([3]);
  });

  it.each([
    [{ title: 'Unit 3/4: roof' }, 'Unit 3-4 roof 2027-03-02'],
    [{ title: 'Unit 3/4: roof', includeTimestamps: false }, 'Unit 3-4 roof'],
    [{ title: '???', includeTimestamps: false }, 'Report'],
  ])('derives fileBaseName from %j', async (report, expectedName) => {
    expect((await createDocument({ report })).fileBaseName).toBe(expectedName);
  });

  it.each([
    [true, 'One leak.', 'One leak.'],
    [false, 'One leak.', null],
    [true, ' \n', null],
  ])(
    'with includeSummary=%s, maps the summary %j to %j',
    async (includeSummary, text, expectedText) => {
      const document = await createDocument({ report: { includeSummary }, summary: { text } });

      expect(document.summaryText).toBe(expectedText);
    },
  );
});
