import fc from 'fast-check';
import { buildEvent, buildPhoto } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { sendPacket } from '../../../dev/testing/packets';
import { readBase64File } from '../../../dev/testing/readFiles';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { getNameKey, normalizeSpaces } from '../../../models/names';
import { getPhotoUri } from '../../../models/photos/photo';
import { getActivities } from '../../../storage/activities';
import { getCards } from '../../../storage/cards';
import { listEntityIds } from '../../../storage/database';
import { listPhotoIds } from '../../../storage/photos';
import { importPacket } from '../importPacket';

jest.setTimeout(180_000);

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const mergeArbitraries = (...parts) =>
  fc.tuple(...parts).map((values) => Object.assign({}, ...values));

const text = fc.string({ unit: 'binary' });
const line = fc
  .string({ unit: 'grapheme', maxLength: 8 })
  .map(normalizeSpaces)
  .filter((value) => /^[^|]+$/.test(value));
const timestamp = fc.integer({ min: 0, max: 4e12 }).map((ms) => new Date(ms).toISOString());
const utcOffsetMinutes = fc.integer({ min: -720, max: 840 });
const coordinates = fc.record({
  lat: createNumberArbitrary(-90, 90),
  lon: createNumberArbitrary(-180, 180),
});
const groupFields = fc.option(fc.record({ groupName: line, subgroupName: fc.option(line) }));

const photos = fc.array(
  mergeArbitraries(fc.record({ takenAt: timestamp }), fc.option(coordinates)),
  { maxLength: 2 },
);

const location = fc.oneof(
  fc.constant({}),
  mergeArbitraries(coordinates, fc.constant({ gpsSource: 'inherited' })),
  mergeArbitraries(
    coordinates,
    fc.record({
      gpsSource: fc.constant('device'),
      accuracyM: fc.option(createNumberArbitrary(0, 5000)),
      altitudeM: fc.option(createNumberArbitrary(-500, 9000)),
      altitudeDatum: fc.constantFrom('msl', 'wgs84', null),
    }),
  ),
);

const card = mergeArbitraries(
  groupFields,
  location,
  fc.record({
    text,
    tags: fc.uniqueArray(line, { selector: getNameKey }),
    createdAt: timestamp,
    updatedAt: timestamp,
    utcOffsetMinutes,
    nextShortId: fc.integer({ min: 3, max: 99 }),
    photos,
  }),
);

const event = mergeArbitraries(
  fc.option(coordinates),
  fc.record({
    type: fc.constantFrom('start', 'pause', 'resume', 'stop', 'expire'),
    at: timestamp,
    utcOffsetMinutes,
    note: fc.option(text),
    photos,
  }),
);

const activity = mergeArbitraries(
  groupFields,
  fc.constantFrom(
    { state: 'idle' },
    { state: 'running', lastStartedAt: '2027-01-01T10:00:00.000Z' },
    { state: 'stopped' },
    { state: 'paused', kind: 'countdown', durationSec: 90_000 },
    { state: 'expired', kind: 'countdown', durationSec: 1 },
  ),
  fc.record({
    title: line,
    accumulatedSec: fc.nat(86_400),
    events: fc.array(event, { maxLength: 3 }),
  }),
);

function numberPhotos(photoFields, firstShortId) {
  return photoFields.map((fields, index) =>
    buildPhoto({ ...fields, shortId: firstShortId + index, width: 40, height: 30 }),
  );
}

async function storeEntities(runtime, cards, activities) {
  const entities = [];
  for (const fields of cards) {
    entities.push(await storeCard(runtime, { ...fields, photos: numberPhotos(fields.photos, 1) }));
  }
  for (const fields of activities) {
    const events = fields.events.map((eventFields, index) =>
      buildEvent({ ...eventFields, photos: numberPhotos(eventFields.photos, index * 3 + 1) }),
    );
    entities.push(await storeActivity(runtime, { ...fields, events }));
  }
  return entities;
}

/** Returns all rows and full renditions, without the ids that each phone assigns itself. */
async function readEntitiesAndPhotos({ database, fileSystem }) {
  const { cardIds, activityIds } = await listEntityIds(database);
  const entities = [
    ...(await getCards(database, cardIds)),
    ...(await getActivities(database, activityIds)),
  ];
  const filesByPhotoId = {};
  for (const photoId of await listPhotoIds(database)) {
    filesByPhotoId[photoId] = await readBase64File(
      fileSystem,
      getPhotoUri(fileSystem, photoId, 'full'),
    );
  }
  return {
    entities: entities.map(({ deviceId, groupId, subgroupId, ...entity }) => entity),
    filesByPhotoId,
  };
}

describe('exportPacket followed by importPacket', () => {
  it('preserves every field and every full rendition', async () => {
    const property = fc.asyncProperty(
      fc.array(card, { minLength: 1, maxLength: 3 }),
      fc.array(activity, { maxLength: 2 }),
      async (cards, activities) => {
        const [sender, receiver] = [await createTestRuntime(), await createTestRuntime()];
        const entities = await storeEntities(sender, cards, activities);

        await importPacket(receiver, await sendPacket(sender, receiver, entities));

        expect(await readEntitiesAndPhotos(receiver)).toEqual(await readEntitiesAndPhotos(sender));
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
