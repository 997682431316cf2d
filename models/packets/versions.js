import { listItemPhotos, mapItemPhotos } from '../item';
import { NO_LOCATION } from '../location/location';

// A conflict stores one card or activity several times. Each of those items is a version of it.

/** Returns the id under which the card or activity of `item` was first made. */
export function getOriginId({ card, activity }) {
  const { id, originId } = card ?? activity;
  return originId ?? id;
}

/** Returns the one of `versions` with the latest `changedAt`. A tie goes to the last in the array. */
export function findNewestVersion(versions) {
  return versions.reduce(
    (newest, version) => (version.changedAt >= newest.changedAt ? version : newest),
    versions[0],
  );
}

/** Returns the record that `item` has or derives from `contentHash`; see storage/versionRecords.js. */
export function createVersionRecord(item, contentHash, source) {
  return { itemId: item.itemId, originId: getOriginId(item), contentHash, source };
}

/**
 * Returns the imported version that can replace all other `versions` without losing an edit, or null.
 * Each version has its current `contentHash`, its `records` and `isKept`; the first is the user's own.
 */
export function findSuccessor(versions) {
  if (versions.filter((version) => version.isKept).length > 1) {
    return null;
  }
  const derivesFromAll = (candidate) =>
    versions.every((version) => version === candidate || isAncestorOf(version, candidate));
  return versions.slice(1).findLast(derivesFromAll) ?? null;
}

function isAncestorOf(version, candidate) {
  const { contentHash, records } = version;
  const lastExchange = records.findLast((record) => record.source !== 'ancestor');
  if (lastExchange && lastExchange.contentHash !== contentHash) {
    return false;
  }
  if (candidate.records.some((record) => record.source === 'ancestor')) {
    return candidate.records.some((record) => record.contentHash === contentHash);
  }
  // Release 1.0.0 sends no ancestors. If the author sent only one version, all derive from that.
  return records.length === 1 && records[0].source === 'sent';
}

/** Returns the choice `{ versions, keptVersion }` for each of `versionSets` that has a successor. */
export function listSuccessorChoices(versionSets) {
  return versionSets
    .filter(({ successor }) => successor !== null)
    .map(({ versions, successor }) => ({ versions, keptVersion: successor }));
}

/** Returns `{ keptVersion, removedVersion }` for each of `versions` other than `keptVersion`. */
export function listReplacements({ versions, keptVersion }) {
  return versions
    .filter((version) => version.itemId !== keptVersion.itemId)
    .map((removedVersion) => ({ keptVersion, removedVersion }));
}

/**
 * Returns the photo of `version` that is the same picture as `photo`, or undefined. Ids differ between
 * versions, and two phones can give the same `shortId` to different pictures.
 */
export function findSamePhoto(photo, version) {
  return listItemPhotos(version).find(
    ({ shortId, takenAt, entry }) =>
      shortId === photo.shortId &&
      takenAt === photo.takenAt &&
      (photo.entry === null || entry?.byteCount === photo.entry.byteCount),
  );
}

/** Returns the photos of `version` that `otherVersion` does not have. */
export function listExclusivePhotos(version, otherVersion) {
  return listItemPhotos(version).filter((photo) => !findSamePhoto(photo, otherVersion));
}

/** Returns the photos of `version` that `otherVersion` does not have, or has with other markup. */
export function listDifferingPhotos(version, otherVersion) {
  return listItemPhotos(version).filter(
    (photo) =>
      JSON.stringify(photo.markup) !== JSON.stringify(findSamePhoto(photo, otherVersion)?.markup),
  );
}

/**
 * Returns the packet `item` with the fields of `storedVersion` that release 1.0.0 drops from what it
 * sends back. An item that a later release sends back has `ancestorHashes`, and is returned unchanged.
 */
export function addDroppedFields(item, storedVersion) {
  if (!storedVersion || item.ancestorHashes.length > 0) {
    return item;
  }
  function addPhotoFields(photo) {
    const storedPhoto = findSamePhoto(photo, storedVersion) ?? photo;
    return {
      ...photo,
      caption: photo.caption ?? storedPhoto.caption,
      markup: photo.markup.length > 0 ? photo.markup : storedPhoto.markup,
    };
  }
  const result = mapItemPhotos(item, (photos) => photos.map(addPhotoFields));
  return storedVersion.card?.isInheritanceExcluded && result.card.gpsSource !== 'device'
    ? { ...result, card: { ...result.card, ...NO_LOCATION, isInheritanceExcluded: true } }
    : result;
}
