import { describeItems } from '../reports/reportItems';
import { formatItemPhotos } from './itemNames';
import { listExclusivePhotos, listReplacements } from './versions';

/** Returns the sentence for `rowSets`, a result of listUnresolvedVersions that is not empty. */
export function describeUnresolvedVersions(rowSets) {
  const verb = rowSets.length === 1 ? 'has' : 'have';
  const quantity = rowSets.every((rows) => rows.length === 2) ? 'two' : 'several';
  return `${describeItems(rowSets.map(([row]) => row))} ${verb} ${quantity} versions.`;
}

/** Returns `{ item, photos }` for each version that loses photos if `choice` is applied. */
export function listRemovedPhotos(choice) {
  return listReplacements(choice)
    .map(({ keptVersion, removedVersion }) => ({
      item: removedVersion,
      photos: listExclusivePhotos(removedVersion, keptVersion),
    }))
    .filter(({ photos }) => photos.length > 0);
}

/** Returns the sentence that names the photos that `choices` remove, or null if there are none. */
export function describeRemovedPhotos(choices) {
  const itemPhotos = choices.flatMap(listRemovedPhotos);
  return itemPhotos.length > 0
    ? `Photos that will be removed: ${formatItemPhotos(itemPhotos)}.`
    : null;
}
