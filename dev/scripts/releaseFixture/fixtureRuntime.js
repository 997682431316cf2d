import { mock } from 'node:test';
import { openDraft } from '../../../services/cards/drafts';
import { saveCard } from '../../../services/cards/saveCard';
import { openRuntime } from '../../../services/openRuntime';
import { exportPacket } from '../../../services/packets/exportPacket';
import { listEntityIds } from '../../../storage/database';
import { createNodeAdapters } from '../../fakes/createNodeAdapters';
import { createSamplePhoto } from '../../sampleData/createSamplePhoto';
import { trackPendingCalls, waitForPendingCalls } from '../../testing/trackPendingCalls';

export const NO_GROUP = { groupId: null, subgroupId: null };
export const ARROW = { type: 'arrow', x1: 0.1, y1: 0.2, x2: 0.5, y2: 0.6 };
export const ELLIPSE = { type: 'ellipse', x1: 0.25, y1: 0.25, x2: 0.75, y2: 0.5 };
export const PREVIOUS_DAY_EXIF = { DateTimeOriginal: '2027:01:03 14:30:00' };

const EXIF = {
  DateTimeOriginal: '2027:01:04 09:59:00',
  OffsetTimeOriginal: '-06:00',
  GPSLatitude: 43.07,
  GPSLongitude: -89.38,
};

let nextPhotoSeed = 0;

export async function createFixtureRuntime() {
  const adapters = await createNodeAdapters();
  trackPendingCalls(adapters);
  return { ...(await openRuntime(adapters)), adapters };
}

/** Makes a small photo the next result of the image picker. */
export async function queuePhoto({ imagePicker }, exifOverrides) {
  const bytes = await createSamplePhoto({ seed: nextPhotoSeed++, width: 64, height: 48 });
  imagePicker.queuePhotos([{ bytes, exif: { ...EXIF, ...exifOverrides } }]);
}

export async function advanceOneMinute() {
  await waitForPendingCalls();
  mock.timers.tick(60_000);
}

/** Opens the saved card `cardId` in the editor, and saves it with `fields`. */
export async function saveCardEdit(runtime, cardId, fields) {
  await openDraft(runtime, cardId);
  await saveCard(runtime, { ...fields, isEdited: true });
}

/** Exports every card and activity, and returns the URI of the packet. */
export async function exportAllEntities(runtime) {
  const { files } = await exportPacket(runtime, await listEntityIds(runtime.database));
  return files[0].uri;
}
