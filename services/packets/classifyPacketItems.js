import { getContentHash, getVersionHash } from '../../models/packets/contentHash';
import { addDroppedFields, getOriginId } from '../../models/packets/versions';
import { listRecordsOfOrigins } from '../../storage/versionRecords';
import { getOriginIdsOfCopies, listVersionsOfOrigins } from '../../storage/versions';
import { groupByKey } from '../../utils/groupByKey';
import { mapWithYields } from '../../utils/mapWithYields';
import { loadHashedItems } from './loadPacketItems';

/**
 * Returns the incoming `packetItems`, each with its `originId`, the `storedVersions` that this phone
 * holds of it, and its `status`: 'new', 'duplicate' or 'conflict'.
 */
export async function classifyPacketItems(runtime, packetItems, signal) {
  const { database } = runtime;
  const items = await addOriginIds(database, packetItems);
  const itemsByOriginId = groupByKey(items, (item) => item.originId);
  const originIds = [...itemsByOriginId.keys()];
  const storedRows = await listVersionsOfOrigins(database, originIds);
  const storedItems = await loadHashedItems(runtime, storedRows, signal);
  const storedItemsByOriginId = groupByKey(storedItems, getOriginId);
  const knownVersionKeys = await getKnownVersionKeys(database, storedItems);

  function isDuplicate(item, completeItem) {
    const hasVersion = (hash) => knownVersionKeys.has(getVersionKey(item.originId, hash));
    const hash = getVersionHash(completeItem);
    // The records that release 1.0.0 wrote hold the last hash.
    const isKnown =
      hasVersion(hash) || hasVersion(getVersionHash(item)) || hasVersion(getContentHash(item));
    // The packet itself can hold this version a second time.
    knownVersionKeys.add(getVersionKey(item.originId, hash));
    return isKnown;
  }

  function getStatus(item, completeItem, storedVersions) {
    const isStored = storedVersions.length > 0;
    // Hashing is slow on a phone, and the only version of an item needs none.
    if (
      (isStored || itemsByOriginId.get(item.originId).length > 1) &&
      isDuplicate(item, completeItem)
    ) {
      return 'duplicate';
    }
    return isStored ? 'conflict' : 'new';
  }

  function classifyItem(item) {
    const storedVersions = (storedItemsByOriginId.get(item.originId) ?? []).filter(
      ({ itemType }) => itemType === item.itemType,
    );
    const completeItem = addDroppedFields(item, storedVersions[0]);
    return {
      ...completeItem,
      storedVersions,
      status: getStatus(item, completeItem, storedVersions),
    };
  }

  return mapWithYields(items, classifyItem, signal);
}

/** What this phone knows of an id takes precedence, because release 1.0.0 drops `originId`. */
async function addOriginIds(database, items) {
  const itemIds = items.map((item) => item.itemId);
  const originIdsByItemId = await getOriginIdsOfCopies(database, itemIds);
  return items.map((item) => ({
    ...item,
    originId: originIdsByItemId.get(item.itemId) ?? getOriginId(item),
  }));
}

/** Returns the Set of the keys of `storedItems`, and of their versions that were sent or imported. */
async function getKnownVersionKeys(database, storedItems) {
  const records = await listRecordsOfOrigins(database, storedItems.map(getOriginId));
  return new Set([
    ...storedItems.map((item) => getVersionKey(getOriginId(item), item.contentHash)),
    ...records
      .filter((record) => record.source !== 'ancestor')
      .map((record) => getVersionKey(record.originId, record.contentHash)),
  ]);
}

function getVersionKey(originId, contentHash) {
  return `${originId}:${contentHash}`;
}
