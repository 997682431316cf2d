import { findNewestVersion, findSuccessor } from '../../models/packets/versions';
import { getDraft } from '../../storage/draft';
import { getRecordsByItemId } from '../../storage/versionRecords';
import { listUnresolvedVersions } from '../../storage/versions';
import { loadHashedItems } from './loadPacketItems';

/**
 * Returns a version set `{ versions, newestVersion, successor }` for each item whose versions await
 * the user's choice, or only for those with a version among `itemIds`. The user's own version comes
 * first, and `successor` is the result of findSuccessor.
 */
export async function loadVersionSets(runtime, itemIds) {
  const { database } = runtime;
  const requestedIds = new Set(itemIds);
  const rowSets = (await listUnresolvedVersions(database)).filter(
    (rows) => !itemIds || rows.some((row) => requestedIds.has(row.itemId)),
  );
  const items = await loadHashedItems(runtime, rowSets.flat());
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  const recordsByItemId = await getRecordsByItemId(database, [...itemsById.keys()]);
  const draft = await getDraft(database);

  function buildVersionSet(rows) {
    const versions = rows
      // A version can be deleted between the queries.
      .filter((row) => itemsById.has(row.itemId))
      .map((row) => ({
        ...row,
        ...itemsById.get(row.itemId),
        records: recordsByItemId.get(row.itemId),
      }));
    const isBeingEdited = versions.some((version) => version.itemId === draft?.cardId);
    return {
      versions,
      newestVersion: findNewestVersion(versions),
      successor: isBeingEdited ? null : findSuccessor(versions),
    };
  }

  return rowSets.map(buildVersionSet).filter(({ versions }) => versions.length > 1);
}
