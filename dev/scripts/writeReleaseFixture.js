// Writes dev/testing/releases/<version>/ through the app's services. Run it once for each release
// that changes the schema or the packet format, and never regenerate a released directory.
import fs from 'node:fs';
import path from 'node:path';
import { mock } from 'node:test';
import { getPhotoRootUri } from '../../models/photos/photo';
import { version } from '../../package.json';
import {
  createActivity,
  expireCountdowns,
  recordEvent,
} from '../../services/activities/activityTransitions';
import { saveEventNote } from '../../services/activities/saveEventNote';
import { openDraft } from '../../services/cards/drafts';
import { saveCard } from '../../services/cards/saveCard';
import { refreshDraftLocation } from '../../services/location/draftLocation';
import { cancelAllLocationRequests } from '../../services/location/locationRequests';
import { openRuntime } from '../../services/openRuntime';
import { exportPacket } from '../../services/packets/exportPacket';
import { importPacket } from '../../services/packets/importPacket';
import { openPacket } from '../../services/packets/openPacket';
import { addDraftPhotos, removeDraftPhoto } from '../../services/photos/draftPhotos';
import { addEventPhotos } from '../../services/photos/eventPhotos';
import { createReport } from '../../services/reports/createReport';
import { saveSummary } from '../../services/reports/saveSummary';
import { listEntityIds, listTableNames } from '../../storage/database';
import { getDraft, updateDraft } from '../../storage/draft';
import { updateReport } from '../../storage/reports';
import { updateSettings } from '../../storage/settings';
import { createNodeAdapters } from '../fakes/createNodeAdapters';
import { createSamplePhoto } from '../sampleData/createSamplePhoto';
import { resolveGroupIds } from '../sampleData/resolveGroupIds';
import { trackPendingCalls, waitForPendingCalls } from '../testing/trackPendingCalls';

const OUTPUT_DIRECTORY = path.join(__dirname, '../testing/releases', version);
const NO_GROUP = { groupId: null, subgroupId: null };
const EXIF = {
  DateTimeOriginal: '2027:01:04 09:59:00',
  OffsetTimeOriginal: '-06:00',
  GPSLatitude: 43.07,
  GPSLongitude: -89.38,
};

async function createRuntime() {
  const adapters = await createNodeAdapters();
  trackPendingCalls(adapters);
  for (let seed = 0; seed < 6; seed += 1) {
    const bytes = await createSamplePhoto({ seed, width: 64, height: 48 });
    adapters.imagePicker.queuePhotos([{ bytes, exif: EXIF }]);
  }
  return { ...(await openRuntime(adapters)), adapters };
}

async function advanceOneMinute() {
  await waitForPendingCalls();
  mock.timers.tick(60_000);
}

async function exportAllEntities(runtime) {
  const { files } = await exportPacket(runtime, await listEntityIds(runtime.database));
  return files[0].uri;
}

/** Imports a card with location off and an expired countdown from a second phone. */
async function importSecondDeviceItems(runtime) {
  const sender = await createRuntime();
  sender.location.setAccess('none');
  await openDraft(sender, null);
  await saveCard(sender, { text: 'Gate is rusted' });
  const fields = { title: 'Cure', kind: 'countdown', durationSec: 30, ...NO_GROUP };
  await createActivity(sender, fields, { shouldStart: true });
  await advanceOneMinute();
  await expireCountdowns(sender);
  await importPacket(runtime, await openPacket(runtime, await exportAllEntities(sender)));
  await sender.dispose();
}

/** Captures a card with a fix and one that inherits it. Returns the id of the first. */
async function captureCards(runtime, groupIds) {
  const cardId = await openDraft(runtime, null);
  await addDraftPhotos(runtime, cardId, 'library');
  await addDraftPhotos(runtime, cardId, 'camera');
  await removeDraftPhoto(runtime, cardId, (await getDraft(runtime.database)).photos[0].id);
  await advanceOneMinute();
  await saveCard(runtime, {
    text: 'Seal leaks [P2].\n漏水 🔧',
    tags: ['pump', 'Dégât'],
    ...groupIds,
  });

  await updateSettings(runtime.database, { autoAttachGps: false });
  await openDraft(runtime, null);
  await saveCard(runtime, { text: 'Floor is wet' });
  await advanceOneMinute();
  await updateSettings(runtime.database, { autoAttachGps: true });
  return cardId;
}

/** Records a stopwatch that is running again after a pause, and returns its last event. */
async function recordStopwatch(runtime, groupIds) {
  const fields = { title: 'Pump test', kind: 'stopwatch', durationSec: null, ...groupIds };
  const { id, events } = await createActivity(runtime, fields, { shouldStart: true });
  await saveEventNote(runtime, events[0].id, 'Valve open [P1]');
  await addEventPhotos(runtime, events[0].id, 'library');
  await advanceOneMinute();
  await recordEvent(runtime, id, 'pause');
  await advanceOneMinute();
  return recordEvent(runtime, id, 'resume');
}

async function writeReport(runtime, cardId, activityId) {
  const reportId = await createReport(runtime, [
    { itemType: 'card', itemId: cardId },
    { itemType: 'activity', itemId: activityId },
  ]);
  await updateReport(runtime.database, reportId, {
    title: 'Pump house inspection',
    includeTimestamps: false,
    includeSummary: false,
    aiOverview: true,
    kmz: true,
    gisBundle: true,
    preparedBy: 'Ana Ruiz',
    preparedFor: 'Northside Water',
    paperSize: 'letter',
    photosPerRow: 3,
    photoSize: 'small',
  });
  await saveSummary(runtime, reportId, '- The seal leaks (C1-P2).');
}

/** Leaves a draft with a pending photo, and the camera open for the draft and for `eventId`. */
async function createPendingState(runtime, eventId) {
  const cardId = await openDraft(runtime, null);
  await updateDraft(runtime.database, cardId, { text: 'Unsaved', tags: ['roof'], tagInput: 'gut' });
  await refreshDraftLocation(runtime, cardId);
  runtime.fileSystem.setAvailableBytes(1_000_000);
  await addDraftPhotos(runtime, cardId, 'camera');
  runtime.imagePicker.keepCameraOpen();
  addDraftPhotos(runtime, cardId, 'camera');
  await waitForPendingCalls();
  runtime.imagePicker.keepCameraOpen();
  addEventPhotos(runtime, eventId, 'camera');
  await waitForPendingCalls();
}

async function assertEveryColumnHasValue(database) {
  for (const tableName of await listTableNames(database)) {
    const columns = await database.getRows('SELECT name FROM pragma_table_info(?)', [tableName]);
    for (const { name: columnName } of columns) {
      if (!(await database.getRow(`SELECT 1 FROM ${tableName} WHERE ${columnName} IS NOT NULL`))) {
        throw new Error(`No row has a value: tableName=${tableName}, columnName=${columnName}`);
      }
    }
  }
}

async function writeReleaseFixture() {
  process.env.TZ = 'America/Chicago';
  mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-04T16:00:00Z') });
  const runtime = await createRuntime();
  const { database, fileSystem } = runtime;
  const names = { groupName: 'Northside Water', subgroupName: 'Pump house' };
  const { groupId, subgroupId } = await resolveGroupIds(database, names);

  await importSecondDeviceItems(runtime);
  const cardId = await captureCards(runtime, { groupId, subgroupId });
  const event = await recordStopwatch(runtime, { groupId, subgroupId });
  await advanceOneMinute();
  await writeReport(runtime, cardId, event.activityId);
  const packetUri = await exportAllEntities(runtime);
  await updateSettings(database, { autoAttachGps: false, inheritRadiusM: 250 });
  await createPendingState(runtime, event.id);
  cancelAllLocationRequests(runtime);
  await assertEveryColumnHasValue(database);

  // mkdirSync fails if the directory of this version exists.
  fs.mkdirSync(OUTPUT_DIRECTORY);
  const getOutputPath = (name) => path.join(OUTPUT_DIRECTORY, name);
  fs.writeFileSync(getOutputPath('field-notes.db'), runtime.adapters.database.exportBytes());
  fs.cpSync(new URL(getPhotoRootUri(fileSystem)), getOutputPath('photos'), { recursive: true });
  fs.copyFileSync(new URL(packetUri), getOutputPath('packet.ctxpkt'));
  await runtime.dispose();
}

writeReleaseFixture();
