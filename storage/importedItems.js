import { splitIntoChunks } from '../utils/splitIntoChunks';
import { insertActivity } from './activities';
import { insertCards } from './cards';
import { findOrCreateGroupIds } from './groups';
import { insertPhotos } from './photos';
import { insertVersionRecords } from './versionRecords';

const BATCH_SIZE = 200;

/** Returns the Set of those `ids` that a card, activity, event, photo or the draft has. */
export async function findUsedIds(database, ids) {
  const rows = await database.getRows(
    `SELECT value FROM json_each(?)
     WHERE value IN (SELECT id FROM cards) OR value IN (SELECT id FROM activities)
       OR value IN (SELECT id FROM activity_events) OR value IN (SELECT id FROM photos)
       OR value IN (SELECT cardId FROM draft)`,
    [ids],
  );
  return new Set(rows.map((row) => row.value));
}

/**
 * Inserts all of `items` or none. Each has its `card` or `activity` with its local ids, and its
 * version `records`. `onProgress(fraction)` is awaited after each batch, and a rejection from it
 * rolls the transaction back.
 */
export function insertImportedItems(database, items, onProgress) {
  return database.runTransaction(async (transaction) => {
    let insertedCount = 0;
    for (const batch of splitIntoChunks(items, BATCH_SIZE)) {
      await insertItems(transaction, batch);
      const records = batch.flatMap((item) => item.records);
      await insertVersionRecords(transaction, records);
      insertedCount += batch.length;
      await onProgress(insertedCount / items.length);
    }
  });
}

/** Inserts the `card` or `activity` of each of `items`, with its photos and the groups that it names. */
export async function insertItems(database, items) {
  const resolveGroupIds = createGroupIdResolver(database);
  const cards = [];
  for (const { card, activity } of items) {
    const groupIds = await resolveGroupIds(card ?? activity);
    if (card) {
      cards.push({ ...card, ...groupIds });
    } else {
      await insertActivity(database, { ...activity, ...groupIds });
    }
  }
  await insertCards(database, cards);
  const photos = items.flatMap(listPhotosWithOwner).map((photo) => ({ status: 'ready', ...photo }));
  await insertPhotos(database, photos);
}

/** Returns findOrCreateGroupIds with a cache, because most items share their names with another. */
function createGroupIdResolver(database) {
  const groupIdsByNames = new Map();
  return async function resolveGroupIds(entity) {
    const key = JSON.stringify([entity.groupName, entity.subgroupName]);
    if (!groupIdsByNames.has(key)) {
      groupIdsByNames.set(key, await findOrCreateGroupIds(database, entity));
    }
    return groupIdsByNames.get(key);
  };
}

function listPhotosWithOwner({ card, activity }) {
  return card
    ? card.photos.map((photo) => ({ ...photo, cardId: card.id }))
    : activity.events.flatMap((event) =>
        event.photos.map((photo) => ({ ...photo, eventId: event.id })),
      );
}
