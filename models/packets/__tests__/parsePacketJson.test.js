import {
  buildActivity,
  buildCard,
  buildEvent,
  buildPhoto,
  buildPhotos,
  DEVICE_LOCATION,
} from '../../../dev/testing/builders';
import { buildPacketJson } from '../../../dev/testing/packets';
import { parsePacketJson } from '../parsePacketJson';

const CARD_ID = '7b1f0c52-3d0e-4c57-9a55-0d6f3b1c2a10';

function buildJson() {
  const events = [1, 2].map((shortId) => buildEvent({ photos: [buildPhoto({ shortId })] }));
  const json = buildPacketJson([
    buildCard({ id: CARD_ID, tags: ['pump', 'leak'], photos: buildPhotos(2) }),
    buildCard({ groupName: 'Northside', subgroupName: 'Pump house' }),
    buildCard(DEVICE_LOCATION),
    buildActivity({ state: 'running', lastStartedAt: '2027-03-01T16:05:00.000Z', events }),
  ]);
  const addAncestors = (entity) => ({ ...entity, ancestorHashes: [CARD_ID] });
  return {
    ...json,
    part: { number: 1, count: 2 },
    cards: json.cards.map(addAncestors),
    activities: json.activities.map(addAncestors),
  };
}

function parseJson(json) {
  return parsePacketJson(Buffer.from(JSON.stringify(json)));
}

/** Sets the field at `fieldPath` of a valid packet to `value`, and returns its parsed value. */
async function parseField(fieldPath, value) {
  const keys = fieldPath.match(/\w+/g);
  const getParent = (root) => keys.slice(0, -1).reduce((parent, key) => parent[key], root);
  const json = buildJson();
  getParent(json)[keys.at(-1)] = value;
  return getParent(await parseJson(json))[keys.at(-1)];
}

describe('parsePacketJson', () => {
  it('returns what the serializer wrote', async () => {
    const json = buildJson();

    expect(await parseJson(json)).toEqual(json);
  });

  it('accepts a byte order mark', async () => {
    const json = buildJson();

    expect(await parsePacketJson(Buffer.from(`\uFEFF${JSON.stringify(json)}`))).toEqual(json);
  });

  it.each([
    ['cards[0].createdAt', '2027-03-01T17:05:00+01:00', '2027-03-01T16:05:00.000Z'],
    ['cards[0].createdAt', '2027-03-01T21:35:00.000+0530', '2027-03-01T16:05:00.000Z'],
    ['cards[0].createdAt', '2027-03-01T10:05:00-06', '2027-03-01T16:05:00.000Z'],
    ['cards[0].createdAt', '2027-03-01T16:05:00.123456Z', '2027-03-01T16:05:00.123Z'],
    ['cards[0].createdAt', '2027-03-01 16:05:00+00', '2027-03-01T16:05:00.000Z'],
    ['cards[0].id', CARD_ID.toUpperCase(), CARD_ID],
    ['cards[0].text', 'seal\0leaks', 'seal leaks'],
    ['cards[0].tags[0]', 'pump\0', 'pump'],
    ['cards[0].tags[0]', ' pump ', 'pump'],
    ['cards[1].group', ' Northside  Water ', 'Northside Water'],
    ['cards[0].unknownKey', 1, undefined],
  ])('reads %s = %j as %j', async (fieldPath, value, expected) => {
    expect(await parseField(fieldPath, value)).toBe(expected);
  });

  it.each([
    ['format', 'another-app'],
    ['cards[2].lat', 'north'],
    ['cards[2].lat', 91],
    ['cards[2].lat', null],
    ['cards[2].lon', null],
    ['cards[2].gpsSource', 'none'],
    ['cards[1].id', CARD_ID],
    ['cards[1].group', null],
    ['cards[1].group', ' '],
    ['cards[0].text', undefined],
    ['cards[0].createdAt', null],
    ['cards[0].createdAt', '2027-03-01T16:05:00'],
    ['cards[0].createdAt', '2027-02-30T16:05:00Z'],
    ['cards[0].createdAt', '9999-12-31T23:00:00-06:00'],
    ['cards[0].tags[1]', 'PUMP'],
    ['cards[0].tags[1]', 'a|b'],
    ['cards[0].photos[0].id', '../../database'],
    ['cards[0].photos[0].file', null],
    ['cards[0].photos[1].shortId', 1],
    ['activities[0].lastStartedAt', null],
    ['activities[0].durationSec', 60],
    ['activities[0].state', 'expired'],
    ['activities[0].events[1].id', CARD_ID],
    ['activities[0].events[1].photos[0].shortId', 1],
  ])('rejects %s = %j, naming the field', async (fieldPath, value) => {
    await expect(parseField(fieldPath, value)).rejects.toThrow(`error at ${fieldPath}. `);
  });

  it('rejects a 13th photo', async () => {
    const json = buildPacketJson([buildCard({ photos: buildPhotos(13) })]);

    await expect(parseJson(json)).rejects.toThrow('error at cards[0].photos. ');
  });

  it('accepts tags that differ only in the style of a quote', async () => {
    const tags = ['O’Neill', "O'Neill"];

    expect(await parseField('cards[0].tags', tags)).toEqual(tags);
  });

  it.each([
    ['nested arrays', () => '['.repeat(20_000_000) + ']'.repeat(20_000_000)],
    ['empty objects', () => `[${'{},'.repeat(13_000_000)}{}]`],
    ['numbers', () => `[${'0,'.repeat(20_000_000)}0]`],
  ])('rejects 40 MB of %s before parsing, and states the limit', async (_, createText) => {
    const parseSpy = jest.spyOn(JSON, 'parse');

    await expect(parsePacketJson(Buffer.from(createText()))).rejects.toThrow(
      'The limit is 5,000,000 values in 1,000,000 lists and records.',
    );

    expect(parseSpy).toHaveBeenCalledTimes(0);
    parseSpy.mockRestore();
  });

  it('does not count the brackets in text toward the limit', async () => {
    const text = `\\"${'['.repeat(49_000)}\\`;
    const json = buildPacketJson(Array.from({ length: 25 }, () => buildCard({ text })));

    expect((await parseJson(json)).cards).toHaveLength(25);
  });

  it.each(['cards[0].tags', 'activities[0].events', 'reports'])(
    'stops at the first of a million invalid elements of %s',
    async (fieldPath) => {
      await expect(parseField(fieldPath, Array(1_000_000).fill(0))).rejects.toThrow(
        `error at ${fieldPath}[0]. `,
      );
    },
  );

  it('advises an update for a newer schemaVersion, whatever its shape', async () => {
    const json = { format: 'field-notes-capture', schemaVersion: 2, notes: [] };

    await expect(parseJson(json)).rejects.toThrow('Update the app');
  });

  it.each([
    ['truncated JSON', Buffer.from('{"format":')],
    ['Latin-1 text', Buffer.from('{"text":"Müller"}', 'latin1')],
  ])('rejects %s', async (_, bytes) => {
    await expect(parsePacketJson(bytes)).rejects.toThrow('not valid JSON in UTF-8');
  });
});
