import { resolveCardLocation } from '../models/location/inheritance';
import { MAX_PRECISE_ACCURACY_M } from '../models/location/location';
import { groupByKey } from '../utils/groupByKey';
import { getSettings } from './settings';

/** Holds for a row of `cards` with a measured position that is not coarse. */
export const HAS_PRECISE_FIX = `gpsSource = 'device' AND coalesce(accuracyM, 0) <= ${MAX_PRECISE_ACCURACY_M}`;

function selectNearestSourceId(comparison, direction) {
  return `SELECT id FROM cards
    WHERE ${HAS_PRECISE_FIX} AND subgroupId = target.value ->> 'subgroupId'
      AND id <> target.value ->> 'id'
      AND createdAt ${comparison} target.value ->> 'createdAt'
    ORDER BY createdAt ${direction} LIMIT 1`;
}

/** Returns `cards` with resolveCardLocation applied to each that has no location of its own. */
export async function applyInheritedLocations(database, cards) {
  const targets = cards
    .filter(
      (card) =>
        card.gpsSource === 'none' && card.subgroupId !== null && !card.isInheritanceExcluded,
    )
    .map(({ id, subgroupId, createdAt }) => ({ id, subgroupId, createdAt }));
  if (targets.length === 0) {
    return cards;
  }

  const sources = await database.getRows(
    `SELECT target.value ->> 'id' AS targetId, source.lat, source.lon, source.createdAt
     FROM json_each(?) AS target CROSS JOIN cards AS source
     WHERE source.id IN ((${selectNearestSourceId('<=', 'DESC')}), (${selectNearestSourceId('>', 'ASC')}))
     ORDER BY source.createdAt`,
    [targets],
  );
  const sourcesByTargetId = groupByKey(sources, (source) => source.targetId);
  const { inheritRadiusM } = await getSettings(database);
  return cards.map((card) =>
    sourcesByTargetId.has(card.id)
      ? { ...card, ...resolveCardLocation(card, sourcesByTargetId.get(card.id), inheritRadiusM) }
      : card,
  );
}

/** Removes the inherited position that a packet gave those of `cardIds` that move to `subgroupId`. */
export async function dropImportedPositions(database, cardIds, subgroupId) {
  await database.runStatement(
    `UPDATE cards SET lat = NULL, lon = NULL, gpsSource = 'none'
     WHERE id IN (SELECT value FROM json_each(?)) AND gpsSource = 'inherited' AND subgroupId IS NOT ?`,
    [cardIds, subgroupId],
  );
}
