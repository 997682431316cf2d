import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhoto,
  buildPhotos,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { buildTestLayout, listPrintedTexts } from '../../../dev/testing/buildTestLayout';

describe('a card', () => {
  const listCardTexts = (card) =>
    listPrintedTexts(/Heading3|BodyText|Tags|^Details/, [buildCard(card)]);
  const TIME = '1 Mar 2027, 10:05';
  const LONG_SENTENCE = `The seal leaks${' and leaks'.repeat(9)}.`;

  it('prints its number and first line, the other text, its tags, then its time', async () => {
    const card = { text: '\n Leak at sink trap\nReplace it.', tags: ['plumbing', 'priority 1'] };

    expect(await listCardTexts(card)).toEqual([
      '1. Leak at sink trap',
      'Replace it.',
      'plumbing  priority 1',
      TIME,
    ]);
  });

  it.each([
    [
      'a long line with a short first sentence',
      `Pump failed. ${LONG_SENTENCE}`,
      ['1. Pump failed.', LONG_SENTENCE],
    ],
    ['a long first sentence', LONG_SENTENCE, ['Card 1', LONG_SENTENCE]],
    ['no text', ' ', ['1. Photos only']],
  ])('with %s has a short heading', async (_, text, expectedTexts) => {
    expect(await listCardTexts({ text })).toEqual([...expectedTexts, TIME]);
  });

  it('has one paragraph for each line that is not blank', async () => {
    const card = buildCard({ text: `Title\none\r\n  two${'\r\n'.repeat(200)}three\n` });

    expect(await listPrintedTexts(/BodyText/, [card])).toEqual(['one', '  two', 'three']);
  });

  it('with only a heading is not bound to the next card', async () => {
    const report = { includeTimestamps: false };

    const { blocks } = await buildTestLayout([buildCard()], { report });

    expect(blocks.at(-1)).toMatchObject({ style: 'Heading3', keepWithNext: false });
  });
});

describe('card details', () => {
  it.each([
    [DEVICE_LOCATION, '1 Mar 2027, 10:05 · 43.073500, -89.383800 · ±5 m · altitude 271 m'],
    [
      { lat: 1, lon: 2, gpsSource: 'inherited' },
      '1 Mar 2027, 10:05 · 1.000000, 2.000000 · inherited',
    ],
    [
      { lat: 1, lon: 2, accuracyM: 900, gpsSource: 'device' },
      '1 Mar 2027, 10:05 · 1.000000, 2.000000 · Approximate · ±900 m',
    ],
  ])('print the location %j', async (location, expectedText) => {
    expect(await listPrintedTexts(/Details/, [buildCard(location)])).toEqual([expectedText]);
  });

  it('print 14:00 and the offsets for captures at 14:00 on both sides of a daylight saving change', async () => {
    const cards = [
      buildCard({ createdAt: '2026-10-31T19:00:00.000Z', utcOffsetMinutes: -300 }),
      buildCard({ createdAt: '2026-11-01T20:00:00.000Z', utcOffsetMinutes: -360 }),
    ];

    expect(await listPrintedTexts(/Details/, cards)).toEqual([
      '31 Oct 2026, 14:00 UTC-05:00',
      '1 Nov 2026, 14:00 UTC-06:00',
    ]);
  });
});

describe.each(['compact', 'detailed'])("a photo's own details in the %s layout", (layout) => {
  it.each([
    [{ takenAt: '2027-03-01T16:50:00.000Z', lat: 43.0736, lon: -89.3838 }, []],
    [{ takenAt: '2027-02-20T15:00:00.000Z' }, ['Taken 20 Feb 2027, 09:00']],
    [{ lat: 44, lon: -89 }, ['44.000000, -89.000000']],
  ])("print only if %j is far from the card's", async (photo, expectedTexts) => {
    const card = buildCard({ ...DEVICE_LOCATION, photos: [buildPhoto(photo)] });

    expect(await listPrintedTexts(/PhotoDetails/, [card], { report: { layout } })).toEqual(
      expectedTexts,
    );
  });
});

describe('activity', () => {
  it('prints the merged line, then each event with its time, note and photos', async () => {
    const events = [
      buildEvent({ note: 'Valve open [P1]', photos: buildPhotos(1) }),
      buildEvent({ type: 'pause', at: '2027-03-01T16:47:09.000Z' }),
    ];

    expect(
      await listPrintedTexts(/Heading3|BodyText|Event|Caption/, [buildActivity({ events })]),
    ).toEqual([
      '1. Pump test',
      'Pump test ran 42 min with 1 pause',
      'Started · 1 Mar 2027, 10:05:00',
      'Valve open C1-P1',
      'C1-P1',
      'Paused · 1 Mar 2027, 10:47:09',
    ]);
  });
});
