import { v4 as createUuid } from 'uuid';
import { DEFAULT_LABELS, normalizeSpaces } from '../models/names';
import { EMPTY_LETTERHEAD } from '../models/reports/letterhead';
import { decodeBooleans, insertRow, updateRows } from './rows';

/** Creates the settings row, with a new device id, unless it exists. */
export async function initializeSettings(database) {
  if (!(await database.getRow('SELECT id FROM settings'))) {
    await insertRow(database, 'settings', { id: 1, deviceId: createUuid() });
  }
}

export async function getSettings(database) {
  const row = await database.getRow(
    'SELECT deviceId, autoAttachGps, inheritRadiusM, isOneCardPerPhoto, defaultLayout FROM settings',
  );
  return decodeBooleans(row, ['autoAttachGps', 'isOneCardPerPhoto']);
}

/** Returns the settings that the user chose, without the one that describes this installation. */
export async function getUserSettings(database) {
  const { deviceId, ...userSettings } = await getSettings(database);
  return userSettings;
}

/** Returns the fields of EMPTY_LETTERHEAD. updateSettings writes them. */
export function getLetterhead(database) {
  return database.getRow(`SELECT ${Object.keys(EMPTY_LETTERHEAD).join(', ')} FROM settings`);
}

export function updateSettings(database, changes) {
  return updateRows(database, 'settings', { id: 1 }, changes);
}

const LABEL_KEYS = { group: 'groupLabel', subgroup: 'subgroupLabel' };

/** Returns the user's words for "Group" and "Subgroup". */
export async function getLabels(keyValueStore) {
  return {
    group: (await keyValueStore.getItem(LABEL_KEYS.group)) || DEFAULT_LABELS.group,
    subgroup: (await keyValueStore.getItem(LABEL_KEYS.subgroup)) || DEFAULT_LABELS.subgroup,
  };
}

/** Stores the label of `level`, 'group' or 'subgroup'. A blank `label` restores the default. */
export function setLabel(keyValueStore, level, label) {
  return keyValueStore.setItem(LABEL_KEYS[level], normalizeSpaces(label));
}

const GEO_EXPORT_COUNT_KEY = 'geoExportCount';

/** Returns the count of geo-exports made with Auto-Attach GPS off. */
export async function getGeoExportCount(keyValueStore) {
  return Number(await keyValueStore.getItem(GEO_EXPORT_COUNT_KEY));
}

export function setGeoExportCount(keyValueStore, geoExportCount) {
  return keyValueStore.setItem(GEO_EXPORT_COUNT_KEY, String(geoExportCount));
}

/** Adds 1 to the geo-export count, and returns the new count. */
export async function incrementGeoExportCount(keyValueStore) {
  const geoExportCount = (await getGeoExportCount(keyValueStore)) + 1;
  await setGeoExportCount(keyValueStore, geoExportCount);
  return geoExportCount;
}
