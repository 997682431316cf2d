// The quick camera holds no draft. A `target` is `{ cardId, site }`: a photo is appended to the saved
// card `cardId`, or, if that is null or was deleted, starts a new card with the group fields of `site`.
import { v4 as createUuid } from 'uuid';
import { createEmptyCard } from '../../models/cards/card';
import { getPhotoOriginFields, isEarlierPhoto } from '../../models/cards/photoOrigin';
import { isCoarseFix, isFixOutsideRadius } from '../../models/location/location';
import { assertPhotoCount, MAX_PHOTO_COUNT } from '../../models/photos/photo';
import { getStoredCards, insertCard, insertCardPhoto } from '../../storage/cards';
import { getSettings } from '../../storage/settings';
import { DiskFullError, runWithSpaceCheck } from '../../utils/diskSpace';
import { logError } from '../../utils/logError';
import { pickFields } from '../../utils/pickFields';
import { rejectOnTimeout } from '../../utils/rejectOnTimeout';
import { UserError } from '../../utils/UserError';
import { trackPrompt } from '../dialogs';
import { requestNewCardFix } from '../location/draftLocation';
import { convertNewPhotos } from '../photos/convertPendingPhotos';
import { buildCameraPhoto, buildLibraryPhoto, writePendingPhoto } from '../photos/pendingPhotos';
import { pickLibraryImages } from '../photos/pickedPhotos';

const MAX_LIBRARY_CARD_COUNT = 100;
const MAX_CARD_IDLE_MS = 10 * 60_000;

const CAPTURE_TIMEOUT_MS = 15_000;
// An upper estimate for one file from the camera.
const CAMERA_FILE_BYTE_COUNT = 10_000_000;
const CAPTURE_FAILURE_MESSAGE = 'The camera did not take that photo. Please try again.';

/**
 * Takes a photo with `viewfinder`, and returns the id of its card once the file and its row are
 * stored. Only then does the haptic feedback play. Conversion and GPS go on in the background.
 */
export async function takeQuickPhoto(runtime, viewfinder, target) {
  const takenAt = new Date();
  assertPhotoCount((await countTargetPhotos(runtime, target)) + 1);

  const uri = await captureFile(runtime, viewfinder);
  const photo = await buildCameraPhoto(runtime, takenAt);
  const cardId = await storePhoto(runtime, target, { uri, photo, enteredAt: takenAt });
  runtime.haptics.playFeedback().catch(logError);
  convertNewPhotos(runtime);
  return cardId;
}

/**
 * Adds library photos to `target`, or with `isOneCardPerPhoto` makes a card of each. `onStored(cardId)`
 * is called after each photo.
 */
export async function addQuickLibraryPhotos(runtime, target, { isOneCardPerPhoto, onStored }) {
  const photoCount = await countTargetPhotos(runtime, target);
  assertPhotoCount(photoCount + 1);
  const selectionLimit = isOneCardPerPhoto ? MAX_LIBRARY_CARD_COUNT : MAX_PHOTO_COUNT - photoCount;
  const images = await trackPrompt(runtime, pickLibraryImages(runtime, selectionLimit));
  // Some Android pickers ignore the selection limit.
  if (images.length > MAX_LIBRARY_CARD_COUNT) {
    throw new UserError(`Choose up to ${MAX_LIBRARY_CARD_COUNT} photos at a time`);
  }

  let { cardId } = target;
  try {
    for (const image of images) {
      const photo = await buildLibraryPhoto(runtime, image);
      const photoTarget = { ...target, cardId: isOneCardPerPhoto ? null : cardId };
      cardId = await storePhoto(runtime, photoTarget, {
        uri: image.uri,
        photo,
        enteredAt: new Date(),
      });
      onStored(cardId);
    }
  } finally {
    convertNewPhotos(runtime);
  }
}

/** Returns the saved card `cardId` if the user is still at it, in time and position, or else null. */
export async function findCurrentCard(runtime, cardId) {
  const card = await findTargetCard(runtime, { cardId });
  // There is no fix for some time after the phone is unlocked, so the position alone cannot tell.
  if (!card || Date.now() - Date.parse(card.updatedAt) > MAX_CARD_IDLE_MS) {
    return null;
  }
  const fix = runtime.locationWatch.getCurrentFix();
  const hasOwnFix = card.lat !== null && card.enteredAt === null && !isCoarseFix(card);
  const { inheritRadiusM } = await getSettings(runtime.database);
  return fix && hasOwnFix && isFixOutsideRadius(fix, card, inheritRadiusM) ? null : card;
}

async function findTargetCard({ database }, { cardId }) {
  const [card = null] = cardId === null ? [] : await getStoredCards(database, [cardId]);
  return card;
}

async function countTargetPhotos(runtime, target) {
  return (await findTargetCard(runtime, target))?.photos.length ?? 0;
}

async function captureFile({ camera, fileSystem }, viewfinder) {
  const timeoutError = new Error(`takePhoto timed out: timeoutMs=${CAPTURE_TIMEOUT_MS}`);
  try {
    return await runWithSpaceCheck(fileSystem, CAMERA_FILE_BYTE_COUNT, () =>
      rejectOnTimeout(camera.takePhoto(viewfinder), CAPTURE_TIMEOUT_MS, timeoutError),
    );
  } catch (error) {
    throw error instanceof DiskFullError
      ? error
      : new UserError(CAPTURE_FAILURE_MESSAGE, { cause: error });
  }
}

/** Stores the file `uri` as `photo`, in one transaction with a new card, and returns the card's id. */
async function storePhoto(runtime, target, { uri, photo, enteredAt }) {
  const { database, fileSystem } = runtime;
  const savedCard = await findTargetCard(runtime, target);
  const card = savedCard ?? buildQuickCard(runtime, { site: target.site, photo, enteredAt });
  assertPhotoCount(card.photos.length + 1);

  await writePendingPhoto(fileSystem, photo.id, async (sourceUri) => {
    await fileSystem.moveFile(uri, sourceUri);
    await database.runTransaction(async (transaction) => {
      if (!savedCard) {
        await insertCard(transaction, card);
      }
      await insertCardPhoto(transaction, card, photo);
    });
  });

  // A card from an earlier photo has that photo's position, or none.
  if (!savedCard && card.enteredAt === null) {
    // The screen has already asked for the permission, and a prompt would cover the viewfinder.
    const options = { capturedAt: card.createdAt, canPrompt: false };
    requestNewCardFix(runtime, card.id, options).catch(runtime.backgroundErrors.emit);
  }
  return card.id;
}

function buildQuickCard({ deviceId }, { site, photo, enteredAt }) {
  const card = {
    ...createEmptyCard(createUuid(), deviceId, enteredAt),
    ...pickFields(site, ['groupId', 'subgroupId', 'siteConfirmedAt']),
  };
  return isEarlierPhoto(card, photo) ? { ...card, ...getPhotoOriginFields(card, photo) } : card;
}
