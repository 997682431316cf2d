import { getContentHash } from '../../models/packets/contentHash';
import { getImportsBySourceId } from '../../storage/importedItems';
import { mapWithYields } from '../../utils/mapWithYields';
import { loadPacketItems } from './loadPacketItems';

/** Returns the incoming `items`, each with its `status`: new, duplicate or conflict. */
export async function classifyPacketItems(runtime, items, signal) {
  const ids = items.map((item) => item.itemId);
  const importsBySourceId = await getImportsBySourceId(runtime.database, ids);
  const stored = await loadPacketItems(runtime, { cardIds: ids, activityIds: ids, signal });
  const storedItemsById = new Map(stored.items.map((item) => [item.itemId, item]));

  function getStatus(item) {
    const imports = importsBySourceId.get(item.itemId) ?? [];
    const storedItem = storedItemsById.get(item.itemId);
    // Hashing is slow on a phone, and an unknown id needs none.
    if (imports.length === 0 && !storedItem) {
      return 'new';
    }
    const contentHash = getContentHash(item);
    // The record of an import survives edits of the imported item, and is deleted with it.
    if (imports.some((record) => record.contentHash === contentHash)) {
      return 'duplicate';
    }
    if (!storedItem) {
      return 'new';
    }
    return getContentHash(storedItem) === contentHash ? 'duplicate' : 'conflict';
  }

  return mapWithYields(items, (item) => ({ ...item, status: getStatus(item) }), signal);
}
