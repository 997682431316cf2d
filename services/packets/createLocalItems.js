import { v4 as createUuid } from 'uuid';
import {
  createActivityItem,
  createCardItem,
  listItemPhotos,
  mapItemPhotos,
} from '../../models/item';
import { getVersionHash } from '../../models/packets/contentHash';
import { convertToLocalClock } from '../../models/packets/senderClock';
import { createVersionRecord } from '../../models/packets/versions';
import { findUsedIds } from '../../storage/importedItems';
import { mapWithYields } from '../../utils/mapWithYields';

/**
 * Returns the classified packet `items` as this phone stores them, each with its `status` and its
 * version `records`. A conflict gets a new id, as does anything else whose id is in use here.
 */
export async function createLocalItems({ database, deviceId }, items, { clockLeadMs, signal }) {
  const usedIds = await findUsedIds(database, items.flatMap(listIds));
  const assignId = (entity) => (usedIds.has(entity.id) ? { ...entity, id: createUuid() } : entity);

  function assignItemIds({ itemId, originId, status }) {
    const id = status === 'conflict' || usedIds.has(itemId) ? createUuid() : itemId;
    return { id, originId: id === originId ? null : originId };
  }

  function convertItem(item) {
    const { card, activity } = mapItemPhotos(item, (photos) => photos.map(assignId));
    const localItem = card
      ? createCardItem({ ...card, ...assignItemIds(item), ...getCardTimes(item), deviceId })
      : createActivityItem({
          ...convertToLocalClock(activity, clockLeadMs),
          ...assignItemIds(item),
          events: activity.events.map(assignId),
        });
    const records = [
      ...item.ancestorHashes.map((hash) => createVersionRecord(localItem, hash, 'ancestor')),
      createVersionRecord(localItem, getVersionHash(item), 'imported'),
    ];
    return { ...localItem, status: item.status, records };
  }

  return mapWithYields(items, convertItem, signal);
}

function listIds(item) {
  const children = [...(item.activity?.events ?? []), ...listItemPhotos(item)];
  return [item.itemId, ...children.map((child) => child.id)];
}

/** A packet does not carry `enteredAt` and `siteConfirmedAt`, so a copy takes the original's. */
function getCardTimes(item) {
  const { enteredAt = null, siteConfirmedAt = null } = item.storedVersions[0]?.card ?? {};
  return { enteredAt, siteConfirmedAt, updatedAt: getUpdatedAt(item) };
}

/** A card is never older than a version that it derives from, even if its sender's clock is behind. */
function getUpdatedAt({ card, ancestorHashes, storedVersions }) {
  const ancestors = storedVersions.filter(({ contentHash }) =>
    ancestorHashes.includes(contentHash),
  );
  return [card.updatedAt, ...ancestors.map((ancestor) => ancestor.card.updatedAt)].sort().at(-1);
}
