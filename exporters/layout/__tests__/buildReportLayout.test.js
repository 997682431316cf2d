import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhoto,
  buildPhotos,
  buildReportContent,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { EXPORT_DATE } from '../../../dev/testing/createReportDocument';
import { sumBy } from '../../../utils/sumBy';
import { buildReportDocument } from '../../buildReportDocument';
import { joinSegments } from '../../resolveReferences';
import { listNodes } from '../blocks';
import { buildReportLayout } from '../buildReportLayout';
import { CELL_GAP_PT } from '../styles';

const fileSystem = { documentDirectory: 'file:///documents/', getFileSize: () => 1000 };
const labels = { group: 'Client', subgroup: 'Site' };

async function buildLayout(entities, options) {
  const content = buildReportContent({ entities, ...options });
  const layout = await buildReportLayout(
    await buildReportDocument({ content, labels, fileSystem, now: EXPORT_DATE }),
  );
  return { ...layout, nodes: listNodes(layout.sections.flat()) };
}

/** Returns the text of each paragraph whose style matches `stylePattern`. */
async function listTexts(stylePattern, entities, options) {
  const { nodes } = await buildLayout(entities, options);
  return nodes
    .filter((node) => node.runs && stylePattern.test(node.style))
    .map((node) => joinSegments(node.runs));
}

describe('title block', () => {
  it('prints the client, the author, the export date and the counts', async () => {
    const report = { preparedFor: 'Northside', preparedBy: 'Dana' };

    expect(await listTexts(/FieldValue/, [buildCard(), buildActivity()], { report })).toEqual([
      'Northside',
      'Dana',
      '2 Mar 2027',
      '1 card, 1 activity, 0 photos',
    ]);
  });

  it('prints "Timestamps omitted" and no date or clock time with timestamps off', async () => {
    const report = { includeTimestamps: false, aiOverview: true };

    const texts = await listTexts(/./, [buildCard(), buildActivity()], { report });

    expect(texts).toContain('Timestamps omitted');
    expect(texts.join()).not.toMatch(/2027|\d:\d\d/);
  });
});

describe('headings', () => {
  it('use the labels wherever the group or subgroup changes', async () => {
    const cards = [
      ['A', 'Roof'],
      ['A', 'Roof'],
      ['A', null],
      ['B', 'Roof'],
      [null, null],
    ].map(([groupName, subgroupName]) => buildCard({ groupName, subgroupName }));

    expect((await listTexts(/Heading/, cards)).join(' | ')).toBe(
      'Client: A | Site: Roof | Card 1 | Card 2 | Site: Not assigned | Card 3 | ' +
        'Client: B | Site: Roof | Card 4 | Client: Not assigned | Card 5',
    );
  });
});

describe('card details', () => {
  it.each([
    [DEVICE_LOCATION, '1 Mar 2027, 10:05 · 43.073500, -89.383800 · ±5 m · altitude 271 m'],
    [
      { lat: 1, lon: 2, gpsSource: 'inherited' },
      '1 Mar 2027, 10:05 · 1.000000, 2.000000 · inherited',
    ],
  ])('print the location %j', async (location, expectedText) => {
    expect(await listTexts(/Details/, [buildCard(location)])).toEqual([expectedText]);
  });

  it('print 14:00 for captures at 14:00 on both sides of a daylight saving change', async () => {
    const cards = [
      buildCard({ createdAt: '2026-10-31T19:00:00.000Z', utcOffsetMinutes: -300 }),
      buildCard({ createdAt: '2026-11-01T20:00:00.000Z', utcOffsetMinutes: -360 }),
    ];

    expect(await listTexts(/Details/, cards)).toEqual(['31 Oct 2026, 14:00', '1 Nov 2026, 14:00']);
  });
});

describe('card text', () => {
  it('has one paragraph for each line that is not blank', async () => {
    const card = buildCard({ text: `one\r\n  two${'\r\n'.repeat(200)}three\n` });

    expect(await listTexts(/BodyText/, [card])).toEqual(['one', '  two', 'three']);
  });
});

describe('captions', () => {
  const listCaptions = (text) =>
    listTexts(/Caption/, [buildCard({ text, photos: buildPhotos(2) })]);

  it('hold the photo ID and the sentences that reference the photo', async () => {
    expect(await listCaptions('It leaks [P1]. No rust.\nSee [p1] again')).toEqual([
      'C1-P1\nIt leaks C1-P1. No rust. See C1-P1 again',
      'C1-P2',
    ]);
  });

  it('hold an excerpt around the reference in a 50,000-character sentence', async () => {
    const [caption] = await listCaptions(`${'word '.repeat(5000)}[P1]${' more'.repeat(4999)}`);

    expect(caption).toMatch(/^C1-P1\n…(word ){30,40}C1-P1( more){30,40}…$/);
  });

  it('count the sentences that do not fit', async () => {
    const [caption] = await listCaptions('The seal leaks here [P1].\n'.repeat(100));

    expect(caption).toBe(
      `C1-P1\n${'The seal leaks here C1-P1. '.repeat(22)}(78 more sentences in the text)`,
    );
  });
});

describe.each(['a4', 'letter'])('photo rows on %s paper', (paperSize) => {
  const sizes = [
    [4000, 3000],
    [3000, 4000],
    [4000, 500],
    [400, 4000],
    [3000, 4000],
  ];
  const photos = sizes.map(([width, height], index) =>
    buildPhoto({ shortId: index + 1, width, height }),
  );
  const buildPhotoLayout = (photosPerRow) =>
    buildLayout([buildCard({ photos })], { report: { paperSize, photosPerRow } });

  it.each([1, 2, 3])('keep each aspect ratio at %i per row', async (photosPerRow) => {
    const { nodes } = await buildPhotoLayout(photosPerRow);

    const aspectRatios = nodes
      .filter((node) => node.type === 'photo')
      .map((node) => node.widthPt / node.heightPt);
    expect(aspectRatios).toEqual(sizes.map(([width, height]) => expect.closeTo(width / height)));
  });

  it.each([1, 2, 3])('fit the content width at %i per row', async (photosPerRow) => {
    const { nodes, page } = await buildPhotoLayout(photosPerRow);

    const widthsPt = nodes
      .filter((node) => node.cells)
      .map((row) => sumBy(row.cells, (cell) => cell.widthPt + CELL_GAP_PT) - CELL_GAP_PT);
    expect(Math.max(...widthsPt)).toBeCloseTo(page.contentWidthPt);
  });

  it('give a landscape and a portrait photo the same height', async () => {
    const { nodes } = await buildPhotoLayout(2);

    const [landscape, portrait] = nodes.filter((node) => node.type === 'photo');
    expect(landscape.heightPt).toBeCloseTo(portrait.heightPt);
  });
});

describe('activity', () => {
  it('prints the merged line, then each event with its time, note and photos', async () => {
    const events = [
      buildEvent({ note: 'Valve open [P1]', photos: buildPhotos(1) }),
      buildEvent({ type: 'pause', at: '2027-03-01T16:47:00.000Z' }),
    ];

    expect(await listTexts(/Heading3|BodyText|Event|Caption/, [buildActivity({ events })])).toEqual(
      [
        'Activity 1: Pump test',
        'Pump test ran 42 min with 1 pause',
        'Started · 1 Mar 2027, 10:05',
        'Valve open C1-P1',
        'C1-P1\nValve open C1-P1',
        'Paused · 1 Mar 2027, 10:47',
      ],
    );
  });
});

describe('summary', () => {
  const summary = { text: 'Findings:\r\n- Leak (C1-P1)\r\n- Rust (C7-P1)' };

  it('prints lines that start with a hyphen as bullets', async () => {
    expect(
      await listTexts(/ListBullet/, [buildCard({ photos: buildPhotos(1) })], { summary }),
    ).toEqual(['Leak (C1-P1)', 'Rust (C7-P1)']);
  });

  it('links only the citations of photos in the report', async () => {
    const { nodes } = await buildLayout([buildCard({ photos: buildPhotos(1) })], { summary });

    expect(nodes.flatMap((node) => node.target ?? [])).toEqual(['Photo_C1_P1']);
  });
});

describe('overview', () => {
  it('gives the counts, groups, date span and ID scheme, then the index', async () => {
    const cards = [
      buildCard({ text: 'Leak', groupName: 'B', createdAt: '2027-03-04T02:00:00.000Z' }),
      buildCard({ text: 'Rust', groupName: 'A', photos: buildPhotos(2) }),
    ];

    expect(await listTexts(/TableText/, cards, { report: { aiOverview: true } })).toEqual([
      '2 cards, 2 photos',
      'B; A',
      'None',
      '1 Mar 2027 to 3 Mar 2027',
      expect.stringContaining('C2-P1 is photo 1 of Card 2'),
      ...['Card 1', 'Leak', ''],
      ...['Card 2', 'Rust', 'C2-P1, C2-P2'],
    ]);
  });
});
