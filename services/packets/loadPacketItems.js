import { attachPhotoEntries } from '../../exporters/packet/buildPacketVolumes';
import { createActivityItem, createCardItem } from '../../models/item';
import { getVersionHash } from '../../models/packets/contentHash';
import { getActivities } from '../../storage/activities';
import { getCards } from '../../storage/cards';
import { mapWithYields } from '../../utils/mapWithYields';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { throwIfAborted } from '../../utils/throwIfAborted';

// The rows of one query are converted on the JavaScript thread without a pause.
const BATCH_SIZE = 500;

/** Returns the stored items, cards first. Each photo has the zip `entry` of its file, or null. */
export async function loadPacketItems({ database, fileSystem }, { cardIds, activityIds, signal }) {
  async function loadInBatches(getEntities, ids) {
    const entities = [];
    for (const batchIds of splitIntoChunks([...new Set(ids)], BATCH_SIZE)) {
      throwIfAborted(signal);
      entities.push(...(await getEntities(database, batchIds)));
    }
    return entities;
  }

  const cards = await loadInBatches(getCards, cardIds);
  const activities = await loadInBatches(getActivities, activityIds);
  const items = [...cards.map(createCardItem), ...activities.map(createActivityItem)];
  return mapWithYields(items, (item) => attachPhotoEntries(fileSystem, item), signal);
}

/** Like loadPacketItems for `rows`, each `{ itemType, itemId }`, and adds each `contentHash`. */
export async function loadHashedItems(runtime, rows, signal) {
  const listIds = (itemType) =>
    rows.filter((row) => row.itemType === itemType).map((row) => row.itemId);
  const ids = { cardIds: listIds('card'), activityIds: listIds('activity') };
  const items = await loadPacketItems(runtime, { ...ids, signal });
  return mapWithYields(items, (item) => ({ ...item, contentHash: getVersionHash(item) }), signal);
}
