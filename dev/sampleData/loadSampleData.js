import { subMinutes } from 'date-fns/subMinutes';
import { v4 as createUuid } from 'uuid';
import { getUtcOffsetMinutes } from '../../models/captureTime';
import { NO_LOCATION } from '../../models/location/location';
import { getPhotoDirectoryUri, getPhotoUri } from '../../models/photos/photo';
import { convertPendingPhotos } from '../../services/photos/convertPendingPhotos';
import { insertActivity } from '../../storage/activities';
import { insertCard } from '../../storage/cards';
import { insertPhoto } from '../../storage/photos';
import { appendReportItems } from '../../storage/reportItems';
import { insertReport } from '../../storage/reports';
import { resolveGroupIds } from './resolveGroupIds';
import { SAMPLE_ACTIVITIES, SAMPLE_CARDS, SAMPLE_REPORT } from './sampleInspection';

/**
 * Stores the sample inspection, which ends at `now`, unless the database holds a card, an activity
 * or a report. `createPhoto({ seed, sceneName })` resolves to JPEG bytes.
 */
export async function loadSampleData(runtime, createPhoto, now = new Date()) {
  const { database, deviceId, fileSystem } = runtime;
  const storedRow = await database.getRow(
    'SELECT id FROM cards UNION ALL SELECT id FROM activities UNION ALL SELECT id FROM reports LIMIT 1',
  );
  if (storedRow) {
    return;
  }

  const cards = SAMPLE_CARDS.map((sample) => buildSampleCard(sample, deviceId, now));
  const activities = SAMPLE_ACTIVITIES.map((sample) => buildSampleActivity(sample, now));
  const events = activities.flatMap((activity) => activity.events);
  const photos = [...cards, ...events].flatMap((owner) => owner.photos);

  for (const [seed, { id, sceneName }] of photos.entries()) {
    const bytes = await createPhoto({ seed, sceneName });
    await fileSystem.createDirectory(getPhotoDirectoryUri(fileSystem, id));
    await fileSystem.writeBytes(getPhotoUri(fileSystem, id, 'source'), bytes);
  }
  await database.runTransaction(async (transaction) => {
    for (const card of cards) {
      await insertCard(transaction, await resolveGroupIds(transaction, card));
    }
    for (const activity of activities) {
      await insertActivity(transaction, await resolveGroupIds(transaction, activity));
    }
    for (const photo of photos) {
      await insertPhoto(transaction, photo);
    }
    await insertSampleReport(transaction, { cards, activities }, now);
  });
  await convertPendingPhotos(runtime);
}

function buildSampleCard({ minutesAgo, scenes = [], fix, ...fields }, deviceId, now) {
  const id = createUuid();
  const { at, utcOffsetMinutes } = getCaptureTime(now, minutesAgo);
  return {
    ...fields,
    ...(fix ? buildDeviceLocation(fix) : NO_LOCATION),
    id,
    createdAt: at,
    updatedAt: at,
    utcOffsetMinutes,
    deviceId,
    originDeviceId: deviceId,
    nextShortId: scenes.length + 1,
    photos: buildPendingPhotos(scenes, 1, { cardId: id, takenAt: at }),
  };
}

function buildSampleActivity(sample, now) {
  let nextShortId = 1;
  const events = sample.events.map(({ type, minutesAgo, note = null, scenes = [] }) => {
    const id = createUuid();
    const time = getCaptureTime(now, minutesAgo);
    const photos = buildPendingPhotos(scenes, nextShortId, { eventId: id, takenAt: time.at });
    nextShortId += photos.length;
    return { ...time, id, type, note, lat: null, lon: null, photos };
  });
  return {
    ...sample,
    id: createUuid(),
    kind: 'stopwatch',
    durationSec: null,
    lastStartedAt: sample.state === 'running' ? events.at(-1).at : null,
    createdAt: events[0].at,
    nextShortId,
    events,
  };
}

function getCaptureTime(now, minutesAgo) {
  const date = subMinutes(now, minutesAgo);
  return { at: date.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(date) };
}

function buildDeviceLocation([lat, lon, accuracyM, altitudeM]) {
  return { lat, lon, accuracyM, altitudeM, altitudeDatum: 'msl', gpsSource: 'device' };
}

function buildPendingPhotos(scenes, firstShortId, fields) {
  return scenes.map((sceneName, index) => ({
    ...fields,
    id: createUuid(),
    shortId: firstShortId + index,
    sceneName,
    status: 'pending',
    width: null,
    height: null,
    lat: null,
    lon: null,
  }));
}

/** The report holds the cards that have a group and the finished activities, oldest first. */
async function insertSampleReport(database, { cards, activities }, now) {
  const items = [
    ...cards.filter((card) => card.groupName),
    ...activities.filter((activity) => activity.state === 'stopped'),
  ]
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .map((entity) => ({ itemType: entity.events ? 'activity' : 'card', itemId: entity.id }));
  const id = createUuid();
  await insertReport(database, { ...SAMPLE_REPORT, id, createdAt: now.toISOString() });
  await appendReportItems(database, id, items);
}
