import { listItemPhotos } from '../../models/item';
import { quoteItemTitle } from '../../models/packets/itemNames';
import {
  createVersionRecord,
  findSamePhoto,
  listReplacements,
} from '../../models/packets/versions';
import { deleteActivityRows } from '../../storage/activities';
import { deleteCardRows } from '../../storage/cards';
import { getDraft } from '../../storage/draft';
import { insertVersionRecords } from '../../storage/versionRecords';
import { copyReportPositions, replaceCitedPhotoIds } from '../../storage/versions';
import { UserError } from '../../utils/UserError';
import { syncCountdownNotification } from '../activities/countdownNotifications';
import { cancelLocationRequest } from '../location/locationRequests';
import { deletePhotoFiles } from '../photos/photoCleanup';
import { runTransactionWithReserve } from '../spaceReserve';
import { loadHashedItems } from './loadPacketItems';

/**
 * Applies all `choices` in one transaction. A choice is the `versions` of a result of loadVersionSets
 * with its `keptVersion`, which replaces the others in every report and summary.
 */
export async function keepVersions(runtime, choices) {
  const replacements = choices.flatMap(listReplacements);
  const removedVersions = replacements.map((replacement) => replacement.removedVersion);
  const removedActivities = removedVersions.flatMap((version) => version.activity ?? []);
  try {
    // Cancelling comes first: after a kill, no launch could find the notification of a deleted row.
    for (const countdown of removedActivities.filter(({ kind }) => kind === 'countdown')) {
      await runtime.notifications.cancelNotification(countdown.id);
    }
    const photoIds = await runTransactionWithReserve(runtime, async (transaction) => {
      await assertUnchanged(
        { ...runtime, database: transaction },
        choices.flatMap((choice) => choice.versions),
      );
      await assertNoDraft(transaction, removedVersions);
      return replaceVersionRows(transaction, replacements);
    });
    deletePhotoFiles(runtime, photoIds);
  } finally {
    // Schedules the notifications again if the transaction failed.
    removedActivities.forEach((activity) => syncCountdownNotification(runtime, activity));
  }
  for (const { id } of removedVersions.flatMap(({ card, activity }) => card ?? activity.events)) {
    cancelLocationRequest(runtime, id);
  }
}

/** A late GPS fix or the end of a countdown can change a version after the user has seen it. */
async function assertUnchanged(runtime, versions) {
  const storedItems = await loadHashedItems(runtime, versions);
  const hashesById = new Map(storedItems.map((item) => [item.itemId, item.contentHash]));
  const changedVersion = versions.find(
    (version) => hashesById.get(version.itemId) !== version.contentHash,
  );
  if (changedVersion) {
    throw new UserError(`${quoteItemTitle(changedVersion)} has just changed. Please choose again.`);
  }
}

/** A packet link opens above the card editor, whose input would be lost with its card. */
async function assertNoDraft(database, versions) {
  const draft = await getDraft(database);
  const editedVersion = versions.find((version) => version.itemId === draft?.cardId);
  if (editedVersion) {
    throw new UserError(
      `${quoteItemTitle(editedVersion)} is open for editing. Go back and close it first.`,
    );
  }
}

/** Returns the ids of the deleted photos. */
async function replaceVersionRows(database, replacements) {
  const idPairs = replacements.map(({ keptVersion, removedVersion }) => ({
    keptId: keptVersion.itemId,
    removedId: removedVersion.itemId,
  }));
  await copyReportPositions(database, idPairs);
  await replaceCitedPhotoIds(database, new Map(replacements.flatMap(listPhotoIdPairs)));
  await insertVersionRecords(database, replacements.flatMap(createAncestorRecords));
  const removedIds = idPairs.map((pair) => pair.removedId);
  return [
    ...(await deleteCardRows(database, removedIds)),
    ...(await deleteActivityRows(database, removedIds)),
  ];
}

/** Returns `[removedId, keptId]` for each photo that both versions have. */
function listPhotoIdPairs({ keptVersion, removedVersion }) {
  return listItemPhotos(removedVersion).flatMap((photo) => {
    const keptPhoto = findSamePhoto(photo, keptVersion);
    return keptPhoto ? [[photo.id, keptPhoto.id]] : [];
  });
}

/** These records let a phone that holds the removed version replace it with the kept one. */
function createAncestorRecords({ keptVersion, removedVersion }) {
  return removedVersion.records.map(({ contentHash }) =>
    createVersionRecord(keptVersion, contentHash, 'ancestor'),
  );
}
