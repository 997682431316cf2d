import { getContentHash } from '../models/packetItem';
import { getImportsBySourceId } from '../storage/importedItems';
import { createYielder } from '../utils/createYielder';
import { loadPacketItems } from './loadPacketItems';

/** Returns the incoming `items`, each with `contentHash` and `status`: new, duplicate or conflict. */
export async function classifyPacketItems(runtime, items, signal) {
  const ids = items.map((item) => item.itemId);
  const importsBySourceId = await getImportsBySourceId(runtime.database, ids);
  const stored = await loadPacketItems(runtime, { cardIds: ids, activityIds: ids, signal });
  const storedItemsById = new Map(stored.items.map((item) => [item.itemId, item]));

  function getStatus(itemId, contentHash) {
    // The record of an import survives edits of the imported item, and is deleted with it.
    if (importsBySourceId.get(itemId)?.some((record) => record.contentHash === contentHash)) {
      return 'duplicate';
    }
    if (!storedItemsById.has(itemId)) {
      return 'new';
    }
    return getContentHash(storedItemsById.get(itemId)) === contentHash ? 'duplicate' : 'conflict';
  }

  const yieldIfDue = createYielder(signal);
  const classifiedItems = [];
  for (const item of items) {
    const contentHash = item.contentHash ?? getContentHash(item);
    classifiedItems.push({ ...item, contentHash, status: getStatus(item.itemId, contentHash) });
    await yieldIfDue();
  }
  return classifiedItems;
}
