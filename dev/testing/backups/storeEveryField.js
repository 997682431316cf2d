import { randomUUID } from 'node:crypto';
import { writeDerivedRenditions } from '../../../services/photos/photoRenditions';
import { storeLogo } from '../../../services/reports/logo';
import { saveSummary } from '../../../services/reports/saveSummary';
import { findOrCreateGroupIds } from '../../../storage/groups';
import { setSummaryDraft } from '../../../storage/reports';
import { setGeoExportCount, setLabel, updateSettings } from '../../../storage/settings';
import { insertKeptVersionIds, insertVersionRecords } from '../../../storage/versionRecords';
import { writeCacheFile } from '../../fakes/shared/writeCacheFile';
import { createSamplePhoto } from '../../sampleData/createSamplePhoto';
import { buildEvent, buildPhoto, DEVICE_LOCATION } from '../builders';
import { storeCard, storeReport, storeRunningActivity } from '../storeEntities';

const NAMES = { groupName: 'Northside Water', subgroupName: 'Pump house' };
const SIZE = { width: 64, height: 48 };
const POSITION = { lat: 43.07, lon: -89.38 };

const REPORT_FIELDS = {
  // A backup holds a proposed title as it is computed.
  title: 'Northside Water field report',
  isTitleProposed: true,
  isPristine: true,
  includeTimestamps: false,
  includeSummary: false,
  includeCardList: true,
  includeCoordinates: false,
  aiOverview: true,
  kmz: true,
  gisBundle: true,
  preparedBy: 'Inspection team',
  preparedFor: 'Northside Water',
  jobReference: 'J-17',
  paperSize: 'letter',
  photosPerRow: 3,
  photoSize: 'small',
  layout: 'photo-log',
};

/**
 * Stores data in which every restorable column differs from its default in at least one row. Returns
 * the `report` that prints all items and a summary.
 */
export async function storeEveryField(runtime) {
  const { database } = runtime;
  await storeSettings(runtime);
  await findOrCreateGroupIds(database, { groupName: 'Unused group', subgroupName: 'Unused site' });
  const cards = await storeCards(runtime);
  const event = buildEvent({
    ...POSITION,
    at: new Date().toISOString(),
    note: 'Valve open',
    photos: [buildPhoto(SIZE)],
  });
  const activity = await storeRunningActivity(runtime, {
    ...NAMES,
    kind: 'countdown',
    durationSec: 3600,
    originId: randomUUID(),
    events: [event],
  });
  for (const photo of [...cards[0].photos, ...event.photos]) {
    await writeDerivedRenditions(runtime, photo);
  }

  const { id: itemId, originId } = cards[0];
  await insertVersionRecords(
    database,
    ['sent', 'ancestor', 'imported'].map((source) => ({
      itemId,
      originId,
      contentHash: randomUUID(),
      source,
    })),
  );
  await insertVersionRecords(database, [
    { itemId: originId, originId, contentHash: randomUUID(), source: 'sent' },
  ]);
  await insertKeptVersionIds(database, [itemId]);

  await storeReport(runtime, cards, REPORT_FIELDS);
  const report = await storeReport(runtime, [activity, ...cards]);
  await saveSummary(runtime, report.id, 'The seal leaks (C2-P3). Breaker C7-P4 is off.');
  await setSummaryDraft(database, report.id, 'The seal still leaks');
  return report;
}

async function storeSettings(runtime) {
  const { database, fileSystem, keyValueStore } = runtime;
  await setLabel(keyValueStore, 'group', 'Client');
  await setLabel(keyValueStore, 'subgroup', 'Site');
  await setGeoExportCount(keyValueStore, 2);
  await updateSettings(database, {
    autoAttachGps: false,
    inheritRadiusM: 120,
    isOneCardPerPhoto: true,
    defaultLayout: 'photo-log',
    companyName: 'Lakeside Surveys',
    companyDetails: '1 Mill Road\nLakeside',
  });
  const bytes = await createSamplePhoto(SIZE);
  await storeLogo(
    runtime,
    await writeCacheFile(fileSystem, { directoryName: 'ImagePicker', bytes }),
  );
}

async function storeCards(runtime) {
  const photo = buildPhoto({
    ...SIZE,
    ...POSITION,
    shortId: 3,
    utcOffsetMinutes: 60,
    isCameraCapture: true,
    caption: 'Flange from below',
    markup: [{ type: 'arrow', x1: 0.1, y1: 0.2, x2: 0.5, y2: 0.6 }],
  });
  return [
    await storeCard(runtime, {
      ...NAMES,
      ...DEVICE_LOCATION,
      text: ' Seal "leaks" [P3] \\ 泵房 😀\r\n',
      tags: ['pump', 'Leak'],
      updatedAt: '2027-03-02T08:00:00.000Z',
      enteredAt: '2027-03-01T19:00:00.000Z',
      siteConfirmedAt: '2027-03-01T16:00:00.000Z',
      originId: randomUUID(),
      nextShortId: 7,
      photos: [photo],
    }),
    await storeCard(runtime, { ...NAMES, text: 'Inherits on read', isLocationOff: true }),
    await storeCard(runtime, { ...NAMES, ...POSITION, text: 'Imported', gpsSource: 'inherited' }),
    await storeCard(runtime, { ...NAMES, text: 'Cleared', isInheritanceExcluded: true }),
  ];
}
