import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhoto,
  buildPhotos,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { buildTestLayout, listPrintedTexts } from '../../../dev/testing/buildTestLayout';
import { getRowWidthPt } from '../blocks';
import { getLayout, LAYOUTS } from '../registry';

const PHOTO_SIZES = [
  [4000, 3000],
  [3000, 4000],
  [4000, 500],
  [400, 4000],
  [1600, 900],
];

const CARDS = [
  buildCard({
    ...DEVICE_LOCATION,
    groupName: 'Northside',
    subgroupName: 'Roof',
    text: 'Slipped slates\nUnderlay is exposed [P1].\nRefix them.',
    tags: ['roofing'],
    photos: [
      buildPhoto(),
      buildPhoto({ shortId: 2, caption: 'From the ladder', lat: 44, lon: -89 }),
    ],
  }),
  buildCard({ text: 'Blocked gutter', tags: ['drainage'], photos: buildPhotos(4) }),
  buildCard({ text: 'Loose rail', photos: [buildPhoto({ caption: 'Top fixing' })] }),
  buildCard({ text: 'No access to the loft' }),
  buildCard({
    text: `${'Long text. '.repeat(200)}The end.`,
    photos: PHOTO_SIZES.map(([width, height], index) =>
      buildPhoto({ shortId: index + 1, width, height }),
    ),
  }),
];
const ACTIVITY = buildActivity({
  events: [buildEvent({ note: 'Valve open [P1]', photos: buildPhotos(1) })],
});
const ENTITIES = [...CARDS, ACTIVITY];

describe('getLayout', () => {
  it('throws for an unknown key', () => {
    expect(() => getLayout('poster')).toThrow('key=poster');
  });
});

describe.each(LAYOUTS)('the contract of the $key layout', (layout) => {
  const buildLayout = (report) =>
    buildTestLayout(ENTITIES, { report: { layout: layout.key, ...report } });
  const getText = async (report) =>
    (await listPrintedTexts(/./, ENTITIES, { report: { layout: layout.key, ...report } })).join(
      '\n',
    );
  const listPhotos = async (report) =>
    (await buildLayout(report)).nodes.filter((node) => node.type === 'photo');

  it('is found by its key', () => {
    expect(getLayout(layout.key)).toBe(layout);
  });

  it('has a label and a description', () => {
    expect(layout).toMatchObject({ label: expect.any(String), description: expect.any(String) });
  });

  it('depends on photosPerRow only if it has usesPhotosPerRow', async () => {
    const [[largePhoto], [smallPhoto]] = await Promise.all(
      [1, 3].map((photosPerRow) => listPhotos({ photosPerRow })),
    );

    expect(largePhoto.widthPt !== smallPhoto.widthPt).toBe(layout.usesPhotosPerRow);
  });

  it('prints every name, line, tag, caption and event', async () => {
    const expectedTexts = [
      ...['Northside', 'Roof', 'Slipped slates', 'Underlay is exposed C1-P1.', 'Refix them.'],
      ...['roofing', 'From the ladder', 'Blocked gutter', 'drainage', 'Loose rail', 'Top fixing'],
      ...[
        'No access to the loft',
        'The end.',
        'Pump test ran 42 min',
        'Started',
        'Valve open C6-P1',
      ],
    ];

    const text = await getText();

    expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  });

  it('prints each photo once, in order and uncropped', async () => {
    const expectedPhotos = [...CARDS, ...ACTIVITY.events].flatMap((owner) => owner.photos);

    expect(
      (await listPhotos()).map((photo) => [photo.file.uri, photo.widthPt / photo.heightPt]),
    ).toEqual(
      expectedPhotos.map(({ id, width, height }) => [
        expect.stringContaining(id),
        expect.closeTo(width / height),
      ]),
    );
  });

  it('describes a photo by its caption or its spans in the alt text', async () => {
    expect((await listPhotos()).slice(0, 2).map((photo) => photo.altText)).toEqual([
      'Photo C1-P1: Underlay is exposed C1-P1.',
      'Photo C1-P2: From the ladder',
    ]);
  });

  it('links a reference to its photo, and the photo back to the reference', async () => {
    const { nodes } = await buildLayout();

    expect(nodes).toContainEqual(
      expect.objectContaining({ anchor: 'Text_C1_P1', target: 'Photo_C1_P1' }),
    );
    expect(nodes).toContainEqual(
      expect.objectContaining({ style: 'PhotoId', target: 'Text_C1_P1' }),
    );
  });

  it('has exactly one anchor for every link', async () => {
    const { nodes } = await buildLayout({ aiOverview: true });

    const countAnchors = (link) => nodes.filter((node) => node.anchor === link.target).length;
    expect(new Set(nodes.filter((node) => node.target).map(countAnchors))).toEqual(new Set([1]));
  });

  it.each(['a4', 'letter'])('keeps each row inside the margins of %s paper', async (paperSize) => {
    const { nodes, page } = await buildLayout({ paperSize, aiOverview: true });

    const widthsPt = nodes.filter((node) => node.cells).map(getRowWidthPt);
    expect(Math.max(...widthsPt)).toBeCloseTo(page.contentWidthPt);
  });

  it('prints "Timestamps omitted" and no date or clock time with timestamps off', async () => {
    const text = await getText({ includeTimestamps: false, aiOverview: true });

    expect(text).toContain('Timestamps omitted');
    expect(text).not.toMatch(/2027|\d:\d\d/);
  });

  it('prints no position with coordinates off', async () => {
    expect(await getText({ includeCoordinates: false })).not.toMatch(/\d\.\d{6}|±|altitude/);
  });
});
