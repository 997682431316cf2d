import { createActivityItem, createCardItem } from '../../models/item';
import { NO_LOCATION } from '../../models/location/location';
import { getOriginId } from '../../models/packets/versions';
import { proposeTitle } from '../../models/reports/reportItems';
import { encodeCitations, listReportPhotos } from '../../models/reports/summaryCitations';
import { groupByKey } from '../../utils/groupByKey';
import { mapWithYields } from '../../utils/mapWithYields';
import { deserializeActivity, deserializeCard } from './deserializeData';

/** The content of a zip part that holds only photos. */
export const EMPTY_BACKUP_CONTENT = {
  exportedAt: null,
  labels: null,
  settings: {},
  letterhead: null,
  groups: [],
  items: [],
  reports: [],
};

/** Returns `data`, a result of parseBackupJson, in the shapes that the repositories store. */
export async function deserializeBackup(data, signal) {
  const { cards, activities, reports, versionRecords = [], keptVersionIds, ...header } = data;
  const fixKeys = new Set(cards.filter((card) => card.gpsSource === 'device').map(getFixKey));
  const readCard = (card) =>
    createCardItem({
      ...deserializeCard(card, addStatuses),
      ...(hasComputedLocation(card, fixKeys) && NO_LOCATION),
    });
  const readActivity = (activity) => createActivityItem(deserializeActivity(activity, addStatuses));
  const items = [
    ...(await mapWithYields(cards, readCard, signal)),
    ...(await mapWithYields(activities, readActivity, signal)),
  ];
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  return {
    ...EMPTY_BACKUP_CONTENT,
    ...header,
    items: await attachVersionState(itemsById, versionRecords, new Set(keptVersionIds), signal),
    reports: await mapWithYields(reports, (report) => readReport(report, itemsById), signal),
  };
}

/** Returns the items, each with `isKept` and the `records` of itself and of its deleted versions. */
function attachVersionState(itemsById, versionRecords, keptIds, signal) {
  const recordsByOriginId = groupByKey(versionRecords, (record) => record.originId);
  const attachState = (item) => {
    const records = recordsByOriginId.get(getOriginId(item)) ?? [];
    return {
      ...item,
      isKept: keptIds.has(item.itemId),
      records: records.filter(({ itemId }) => itemId === item.itemId || !itemsById.has(itemId)),
    };
  };
  return mapWithYields([...itemsById.values()], attachState, signal);
}

/** Only a photo that was not converted yet has no pixel size. */
function addStatuses(photos) {
  return photos.map((photo) => ({
    ...photo,
    status: photo.width && photo.height ? 'ready' : 'pending',
  }));
}

function getFixKey({ group, subgroup, lat, lon }) {
  return JSON.stringify([group, subgroup, lat, lon]);
}

/** Returns whether the position of `card` was inherited on read, and not stored by an import. */
function hasComputedLocation(card, fixKeys) {
  if (card.gpsSource !== 'inherited') {
    return false;
  }
  if (card.storedGpsSource) {
    return card.storedGpsSource === 'none';
  }
  // Release 1.0.0 wrote no storedGpsSource.
  return card.deviceId === card.originDeviceId && fixKeys.has(getFixKey(card));
}

function readReport({ items, summary, summaryDraft = null, ...report }, itemsById) {
  const sortedItems = [...items].sort((first, second) => first.sortOrder - second.sortOrder);
  const groupNames = sortedItems
    .flatMap(({ itemId }) => itemsById.get(itemId) ?? [])
    .map(({ card, activity }) => (card ?? activity).groupName);
  return {
    report: {
      ...report,
      // Release 1.0.0 did not record whether the user wrote the title.
      isTitleProposed: report.isTitleProposed ?? report.title === proposeTitle(groupNames),
      preparedBy: report.preparedBy ?? '',
      preparedFor: report.preparedFor ?? '',
      jobReference: report.jobReference ?? '',
    },
    items: sortedItems,
    summary: summary && readSummary(summary, sortedItems, itemsById),
    summaryDraft,
  };
}

function readSummary({ storedText, contentHash = null, ...summary }, reportItems, itemsById) {
  const items = reportItems
    .filter(({ itemId }) => itemsById.has(itemId))
    .map(({ itemId, sortOrder }) => ({ ...itemsById.get(itemId), sortOrder }));
  // Release 1.0.0 wrote no storedText.
  const text = storedText ?? encodeCitations(summary.text, listReportPhotos(items));
  return { ...summary, text, contentHash };
}
