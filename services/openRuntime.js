import { openDatabase } from '../storage/database';
import { getSettings, initializeSettings } from '../storage/settings';
import { createEmitter } from '../utils/createEmitter';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createLocationWatch } from './location/locationWatch';

/**
 * Returns the `runtime` that every service takes first: `adapters` with an open database, plus the
 * state of work that outlives a screen. The optional `databaseOptions` go to openDatabase.
 */
export async function openRuntime(adapters, databaseOptions) {
  const database = await openDatabase(adapters.database, databaseOptions);
  await initializeSettings(database);
  const { deviceId } = await getSettings(database);
  return {
    ...adapters,
    database,
    deviceId,
    /** Emits after stored data changed, so that screens reload. */
    dataChanges: createEmitter(),
    /** Emits the errors of work that no screen awaits. */
    backgroundErrors: createEmitter(),
    /** Serializes the conversion and deletion of photo files. */
    enqueuePhotoTask: createSerialQueue(),
    /** Serializes Back up, Restore and Delete all data. */
    enqueueBackupTask: createSerialQueue(),
    /** Serializes the scheduling and cancellation of notifications. */
    enqueueNotificationUpdate: createSerialQueue(),
    /** The promises of the open dialogs and pickers; see trackPrompt. */
    openPrompts: new Set(),
    /** Photos that failed to decode. The next export or launch retries them. */
    undecodablePhotoIds: new Set(),
    locationWatch: createLocationWatch(adapters.location),
    /** Maps a photo id to the number of times that this process has written its derived renditions. */
    renditionVersions: new Map(),
    /** Maps a card or event id to the AbortController of its pending GPS request. */
    locationRequests: new Map(),
  };
}
