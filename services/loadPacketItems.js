import { attachPhotoEntries } from '../exporters/packet/buildPacketVolumes';
import { createActivityItem, createCardItem, listItemPhotos } from '../models/packetItem';
import { getActivities } from '../storage/activities';
import { getCards } from '../storage/cards';
import { createYielder } from '../utils/createYielder';

/** Returns `{ items, missingPhotoCount }`: the stored items as a packet carries them. */
export async function loadPacketItems({ database, fileSystem }, { cardIds, activityIds, signal }) {
  const cards = await getCards(database, [...new Set(cardIds)]);
  const activities = await getActivities(database, [...new Set(activityIds)]);

  const yieldIfDue = createYielder(signal);
  const items = [];
  let missingPhotoCount = 0;
  for (const storedItem of [...cards.map(createCardItem), ...activities.map(createActivityItem)]) {
    const item = attachPhotoEntries(fileSystem, storedItem);
    items.push(item);
    missingPhotoCount += listItemPhotos(storedItem).length - listItemPhotos(item).length;
    await yieldIfDue();
  }
  return { items, missingPhotoCount };
}
