import { buildCard, buildPhoto, buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { buildTestLayout, listPrintedTexts } from '../../../dev/testing/buildTestLayout';

const report = { layout: 'photo-log' };

describe('photoLogLayout', () => {
  const CARDS = [
    [400, 300],
    [300, 400],
    [900, 100],
  ].map(([width, height]) => buildCard({ photos: buildPhotos(1, { width, height }) }));

  it('fills a row with the photos of consecutive cards', async () => {
    const { blocks } = await buildTestLayout(CARDS, { report });

    const rows = blocks.filter((block) => block.style === 'PhotoRows');
    expect(rows.map((row) => row.cells.length)).toEqual([2, 1]);
  });

  it('gives every photo an equal frame', async () => {
    const { nodes } = await buildTestLayout(CARDS, { report });

    const sizes = nodes
      .filter((node) => node.type === 'frame')
      .map((frame) => [frame.widthPt, frame.heightPt]);
    expect(sizes).toEqual([sizes[0], sizes[0], sizes[0]]);
  });

  it('describes a photo by its caption, or else its spans, or else the first line', async () => {
    const photos = buildPhotos(3).with(0, buildPhoto({ caption: 'From below' }));
    const card = buildCard({ text: 'Leak\nIt drips [P1] [P2].', photos });

    expect(await listPrintedTexts(/Caption/, [card], { report })).toEqual([
      'C1-P1  From below',
      'C1-P2  It drips C1-P1 C1-P2.',
      'C1-P3  Leak',
    ]);
  });

  it.each([
    [
      'its own',
      { takenAt: '2027-03-01T16:09:00.000Z', lat: 43.0736, lon: -89.3838 },
      '1 Mar 2027, 10:09 · 43.073600, -89.383800',
    ],
    ["the card's", { takenAt: null }, '1 Mar 2027, 10:05 · 43.073500, -89.383800 · ±5 m'],
    ['if older, only its own', { takenAt: '2027-02-20T15:00:00.000Z' }, '20 Feb 2027, 09:00'],
  ])('prints a time and position under a photo: %s', async (_, photo, expectedText) => {
    const card = buildCard({ ...DEVICE_LOCATION, photos: [buildPhoto(photo)] });

    expect(await listPrintedTexts(/PhotoDetails/, [card], { report })).toEqual([expectedText]);
  });

  it('has a note only for a card whose text is not whole under one of its photos', async () => {
    const cards = [
      buildCard({ text: 'Leak [P1]', photos: buildPhotos(1) }),
      buildCard({ text: '', photos: buildPhotos(1) }),
      buildCard({ text: 'Rust\nRepaint it.', photos: buildPhotos(1) }),
      buildCard({ text: 'Crack', photos: buildPhotos(1, { caption: 'From below' }) }),
      buildCard({ text: 'No access' }),
    ];

    expect(await listPrintedTexts(/Heading/, cards, { report })).toEqual([
      'Photos',
      'Notes',
      '3. Rust',
      '4. Crack',
      '5. No access',
    ]);
  });
});
