import {
  createActivity,
  expireCountdowns,
  recordEvent,
} from '../../../services/activities/activityTransitions';
import { saveEventNote } from '../../../services/activities/saveEventNote';
import { openDraft } from '../../../services/cards/drafts';
import { addQuickLibraryPhotos } from '../../../services/cards/quickCapture';
import { saveCard } from '../../../services/cards/saveCard';
import { getSiteDefaults } from '../../../services/cards/siteDefaults';
import { clearDraftLocation } from '../../../services/location/draftLocation';
import { importPacket } from '../../../services/packets/importPacket';
import { openPacket } from '../../../services/packets/openPacket';
import { addDraftPhotos, removeDraftPhoto } from '../../../services/photos/draftPhotos';
import { addEventPhotos } from '../../../services/photos/eventPhotos';
import { createProposedReport, createReport } from '../../../services/reports/createReport';
import { pickLogo } from '../../../services/reports/logo';
import { saveReportFields } from '../../../services/reports/saveReportFields';
import { saveSummary } from '../../../services/reports/saveSummary';
import { getStoredCards } from '../../../storage/cards';
import { getDraft } from '../../../storage/draft';
import { findOrCreateGroupIds } from '../../../storage/groups';
import { setSummaryDraft } from '../../../storage/reports';
import { setGeoExportCount, setLabel, updateSettings } from '../../../storage/settings';
import { insertKeptVersionIds } from '../../../storage/versionRecords';
import { transferEntities } from '../../testing/packets';
import { returnEditedCard } from '../../testing/versions';
import {
  advanceOneMinute,
  ARROW,
  createFixtureRuntime,
  ELLIPSE,
  exportAllEntities,
  NO_GROUP,
  PREVIOUS_DAY_EXIF,
  queuePhoto,
  saveCardEdit,
} from './fixtureRuntime';

/** Stores the cards, activities, reports and settings of a fixture. Returns the id of a card with markup. */
export async function storeSavedContent(runtime) {
  const names = { groupName: 'Northside Water', subgroupName: 'Pump house' };
  const groupIds = await findOrCreateGroupIds(runtime.database, names);
  const secondDevice = await createFixtureRuntime();

  const importedItems = await importSecondDeviceItems(runtime, secondDevice);
  const cardId = await captureCardWithFix(runtime, groupIds);
  const inheritingCardId = await captureCardsWithoutFix(runtime);
  const activityId = await recordStopwatch(runtime, groupIds);
  const libraryCardId = await captureLibraryCard(runtime);
  await advanceOneMinute();
  await importVersions(runtime, secondDevice, { ...importedItems, inheritingCardId });
  await secondDevice.dispose();

  await writeReport(runtime, cardId, activityId);
  await createProposedReport(runtime);
  await changeSettings(runtime);
  return libraryCardId;
}

/** Imports a card with location off and an expired countdown. Returns `{ importedCardId, countdown }`. */
async function importSecondDeviceItems(runtime, sender) {
  sender.location.setAccess('none');
  const importedCardId = await openDraft(sender, null);
  await saveCard(sender, { text: 'Gate is rusted' });
  const fields = { title: 'Cure', kind: 'countdown', durationSec: 30, ...NO_GROUP };
  const countdown = await createActivity(sender, fields, { shouldStart: true });
  await advanceOneMinute();
  await expireCountdowns(sender);
  await importPacket(runtime, await openPacket(runtime, await exportAllEntities(sender)));
  return { importedCardId, countdown };
}

/** Imports a second version of each item. The user keeps both of `importedCardId`, and defers the rest. */
async function importVersions(runtime, sender, { importedCardId, inheritingCardId, countdown }) {
  const returnCard = (id, text) => returnEditedCard(runtime, sender, { id }, { text });
  const copyId = await returnCard(importedCardId, 'Gate is replaced');
  await insertKeptVersionIds(runtime.database, [importedCardId, copyId]);
  await returnCard(inheritingCardId, 'Floor is dry');
  await saveEventNote(sender, countdown.events[0].id, 'Grout poured');
  await transferEntities(sender, runtime, [countdown]);
}

async function captureCardWithFix(runtime, groupIds) {
  const cardId = await openDraft(runtime, null);
  for (const source of ['camera', 'library']) {
    await queuePhoto(runtime);
    await addDraftPhotos(runtime, cardId, source);
  }
  const [removedPhoto, photo] = (await getDraft(runtime.database)).photos;
  await removeDraftPhoto(runtime, cardId, removedPhoto.id);
  await advanceOneMinute();
  await saveCard(runtime, {
    text: 'Seal leaks [P2].\n漏水 🔧',
    tags: ['pump', 'Dégât'],
    photoEdits: { [photo.id]: { caption: 'Flange from below', markup: [ARROW] } },
    ...groupIds,
  });
  return cardId;
}

/** Captures a card that inherits its position and one that must not. Returns the id of the first. */
async function captureCardsWithoutFix(runtime) {
  runtime.location.setAccess('none');
  const cardId = await openDraft(runtime, null);
  await saveCard(runtime, { text: 'Floor is wet' });
  await advanceOneMinute();
  await clearDraftLocation(runtime, await openDraft(runtime, null), { isInherited: true });
  await saveCard(runtime, { text: 'Order a gasket' });
  runtime.location.setAccess('precise');
  return cardId;
}

/** Makes a card of a photo from the previous day, marks that photo up, and returns the card's id. */
async function captureLibraryCard(runtime) {
  const cardIds = [];
  const target = { cardId: null, site: await getSiteDefaults(runtime, new Date()) };
  await queuePhoto(runtime, PREVIOUS_DAY_EXIF);
  await addQuickLibraryPhotos(runtime, target, {
    isOneCardPerPhoto: true,
    onStored: (cardId) => cardIds.push(cardId),
  });
  const [{ id, photos }] = await getStoredCards(runtime.database, cardIds);
  await saveCardEdit(runtime, id, { photoEdits: { [photos[0].id]: { markup: [ELLIPSE] } } });
  return id;
}

/** Records a stopwatch that is running again after a pause, and returns its id. */
async function recordStopwatch(runtime, groupIds) {
  const fields = { title: 'Pump test', kind: 'stopwatch', durationSec: null, ...groupIds };
  runtime.location.emitFix();
  const { id, events } = await createActivity(runtime, fields, { shouldStart: true });
  await saveEventNote(runtime, events[0].id, 'Valve open [P1]');
  await queuePhoto(runtime);
  await addEventPhotos(runtime, events[0].id, 'library');
  await advanceOneMinute();
  await recordEvent(runtime, id, 'pause');
  await advanceOneMinute();
  await recordEvent(runtime, id, 'resume');
  return id;
}

async function writeReport(runtime, cardId, activityId) {
  const reportId = await createReport(runtime, [
    { itemType: 'card', itemId: cardId },
    { itemType: 'activity', itemId: activityId },
  ]);
  await saveReportFields(runtime, reportId, {
    title: 'Pump house inspection',
    includeTimestamps: false,
    includeSummary: false,
    includeCoordinates: false,
    aiOverview: true,
    kmz: true,
    gisBundle: true,
    preparedBy: 'Inspection team',
    preparedFor: 'Northside Water',
    jobReference: 'J-17',
    layout: 'photo-log',
    paperSize: 'letter',
    photosPerRow: 3,
    photoSize: 'small',
  });
  await saveSummary(runtime, reportId, '- The seal leaks (C1-P2).');
  await setSummaryDraft(runtime.database, reportId, '- The seal still leaks');
}

async function changeSettings(runtime) {
  await setLabel(runtime.keyValueStore, 'group', 'Client');
  await setLabel(runtime.keyValueStore, 'subgroup', 'Site');
  await setGeoExportCount(runtime.keyValueStore, 2);
  await updateSettings(runtime.database, {
    autoAttachGps: false,
    inheritRadiusM: 250,
    isOneCardPerPhoto: true,
    companyName: 'Lakeside Surveys',
    companyDetails: '1 Mill Road\nLakeside',
  });
  await queuePhoto(runtime);
  await pickLogo(runtime);
}
