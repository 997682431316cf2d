import { getPhotoUri } from '../../models/photos/photo';
import {
  getPhoto,
  listOutdatedPhotoIds,
  listReportPhotoIds,
  markRenditionsCurrent,
} from '../../storage/photos';
import { createYielder } from '../../utils/createYielder';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { isCompleteJpeg } from '../../utils/imageFiles';
import { logError } from '../../utils/logError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { UserError } from '../../utils/UserError';
import { convertPendingPhotos } from './convertPendingPhotos';
import { DERIVED_RENDITIONS, writeDerivedRenditions } from './photoRenditions';

// An upper estimate for the derived renditions of one photo.
const DERIVED_BYTE_COUNT = 1_000_000;

/**
 * Draws changed markup into the derived renditions. It never rejects: a failure goes to `onError`,
 * and that photo stays outdated for the next call.
 */
export async function redrawOutdatedPhotos(runtime, onError = runtime.backgroundErrors.emit) {
  async function redrawEachPhoto() {
    for (const photoId of await listOutdatedPhotoIds(runtime.database)) {
      await rebuildIfInvalid(runtime, photoId).catch(onError);
    }
  }
  await runtime.enqueuePhotoTask(redrawEachPhoto).catch(onError);
}

/** Rebuilds the derived renditions of `photoId` if one is missing, truncated or outdated. */
export function repairPhoto(runtime, photoId) {
  return runtime.enqueuePhotoTask(() => rebuildIfInvalid(runtime, photoId));
}

/**
 * Converts pending photos, and repairs those of the report `reportId`. A photo that cannot be decoded
 * is left without derived renditions, so the export lists it as missing.
 */
export async function prepareReportPhotos(runtime, reportId, signal) {
  const { database, fileSystem } = runtime;
  await rejectOnAbort(convertPendingPhotos(runtime), signal);
  const outdatedIds = new Set(await listOutdatedPhotoIds(database));
  const yieldIfDue = createYielder(signal);
  for (const photoId of await listReportPhotoIds(database, reportId)) {
    if (outdatedIds.has(photoId) || (await listIncompleteUris(fileSystem, photoId)).length > 0) {
      await rejectOnAbort(repairPhoto(runtime, photoId).catch(logDecodeError), signal);
    }
    await yieldIfDue();
  }
}

function logDecodeError(error) {
  if (error.name !== 'ImageDecodeError') {
    throw error;
  }
  logError(error);
}

async function rebuildIfInvalid(runtime, photoId) {
  const { database, fileSystem } = runtime;
  const photo = await getPhoto(database, photoId);
  if (photo?.status !== 'ready') {
    return;
  }
  const incompleteUris = await listIncompleteUris(fileSystem, photoId);
  if (incompleteUris.length === 0 && !photo.hasOutdatedRenditions) {
    return;
  }
  if (await isCompleteJpeg(fileSystem, getPhotoUri(fileSystem, photoId, 'full'))) {
    await runWithSpaceCheck(fileSystem, DERIVED_BYTE_COUNT, () =>
      writeDerivedRenditions(runtime, photo),
    );
  } else {
    await keepCompleteRenditions(runtime, photo, incompleteUris);
  }
  await markRenditionsCurrent(database, photo);
  runtime.dataChanges.emit();
}

/** Without an intact `full`, a complete derived rendition is the best remaining copy of `photo`. */
async function keepCompleteRenditions(runtime, photo, incompleteUris) {
  for (const uri of incompleteUris) {
    await runtime.fileSystem.deleteEntry(uri);
  }
  if (photo.hasOutdatedRenditions) {
    const message = `The original of photo P${photo.shortId} is damaged, so reports cannot show its new markup`;
    runtime.backgroundErrors.emit(new UserError(message));
  }
}

async function listIncompleteUris(fileSystem, photoId) {
  const incompleteUris = [];
  for (const rendition of DERIVED_RENDITIONS) {
    const uri = getPhotoUri(fileSystem, photoId, rendition);
    if (!(await isCompleteJpeg(fileSystem, uri))) {
      incompleteUris.push(uri);
    }
  }
  return incompleteUris;
}
