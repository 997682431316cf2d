import { v4 as createUuid } from 'uuid';
import { decodeBooleans, insertRow, updateRows } from './rows';

/** Creates the settings row, with a new device id, unless it exists. */
export async function initializeSettings(database) {
  if (!(await database.getRow('SELECT id FROM settings'))) {
    await insertRow(database, 'settings', { id: 1, deviceId: createUuid() });
  }
}

export async function getSettings(database) {
  const row = await database.getRow('SELECT deviceId, autoAttachGps, inheritRadiusM FROM settings');
  return decodeBooleans(row, ['autoAttachGps']);
}

export function updateSettings(database, changes) {
  return updateRows(database, 'settings', { id: 1 }, changes);
}
