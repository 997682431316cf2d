import { attachPhotoEntries } from '../../exporters/packet/buildPacketVolumes';
import { createActivityItem, createCardItem, listItemPhotos } from '../../models/item';
import { getActivities } from '../../storage/activities';
import { getCards } from '../../storage/cards';
import { mapWithYields } from '../../utils/mapWithYields';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { throwIfAborted } from '../../utils/throwIfAborted';

// The rows of one query are converted on the JavaScript thread without a pause.
const BATCH_SIZE = 500;

/** Returns `{ items, missingPhotoCount }`: the stored items as a packet carries them. */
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
  const storedItems = [...cards.map(createCardItem), ...activities.map(createActivityItem)];
  const items = await mapWithYields(
    storedItems,
    (item) => attachPhotoEntries(fileSystem, item),
    signal,
  );
  return { items, missingPhotoCount: countPhotos(storedItems) - countPhotos(items) };
}

function countPhotos(items) {
  return items.flatMap(listItemPhotos).length;
}
