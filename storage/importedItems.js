import { groupByKey } from '../utils/groupByKey';
import { insertActivity } from './activities';
import { insertCard } from './cards';
import { findOrCreateGroup, findOrCreateSubgroup } from './groups';
import { insertPhoto } from './photos';
import { insertRow } from './rows';

/** Returns a Map from source id to the `{ contentHash }` of its imports that are not deleted. */
export async function getImportsBySourceId(database, sourceIds) {
  const rows = await database.getRows(
    `SELECT sourceId, contentHash FROM imported_items
     WHERE sourceId IN (SELECT value FROM json_each(?))`,
    [sourceIds],
  );
  return groupByKey(rows, (row) => row.sourceId);
}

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
 * Inserts all of `items` or none. Each has its `card` or `activity` with its local ids, and the
 * `sourceId` and `contentHash` that it had in the packet. `onProgress(fraction)` is awaited after
 * each item, and a rejection from it rolls the transaction back.
 */
export function insertImportedItems(database, items, onProgress) {
  return database.runTransaction(async (transaction) => {
    for (const [index, { card, activity, sourceId, contentHash }] of items.entries()) {
      const groupIds = await findOrCreateGroupIds(transaction, card ?? activity);
      if (card) {
        await insertCard(transaction, { ...card, ...groupIds });
        await insertPhotos(transaction, card.photos, { cardId: card.id });
      } else {
        await insertActivity(transaction, { ...activity, ...groupIds });
        for (const event of activity.events) {
          await insertPhotos(transaction, event.photos, { eventId: event.id });
        }
      }
      const owner = card ? { cardId: card.id } : { activityId: activity.id };
      await insertRow(transaction, 'imported_items', { sourceId, contentHash, ...owner });
      await onProgress((index + 1) / items.length);
    }
  });
}

async function findOrCreateGroupIds(database, { groupName, subgroupName }) {
  const group = groupName && (await findOrCreateGroup(database, groupName));
  const subgroup = subgroupName && (await findOrCreateSubgroup(database, group.id, subgroupName));
  return { groupId: group?.id ?? null, subgroupId: subgroup?.id ?? null };
}

async function insertPhotos(database, photos, owner) {
  for (const photo of photos) {
    await insertPhoto(database, { ...photo, ...owner, status: 'ready' });
  }
}
