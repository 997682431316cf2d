import { randomUUID } from 'node:crypto';
import JSZip from 'jszip';
import { serializeData } from '../../exporters/json/serializeData';
import { DEFAULT_LABELS } from '../../models/names';
import { exportPacket } from '../../services/packets/exportPacket';
import { importPacket } from '../../services/packets/importPacket';
import { openPacket } from '../../services/packets/openPacket';
import { createSamplePhoto } from '../sampleData/createSamplePhoto';

/** Returns the content of packet.json for `entities`, which are cards and activities. */
export function buildPacketJson(entities) {
  return serializeData(
    { ...partitionEntities(entities), reportContents: [] },
    {
      // A future time would shift running timers on import.
      exportedAt: '2026-03-01T18:00:00.000Z',
      labels: DEFAULT_LABELS,
      getPhotoFields: (photo) => ({ file: `photos/${photo.id}.jpg` }),
    },
  );
}

/** Returns an object that maps each path of the packet for `json` to its content. */
export async function createPacketFiles(json) {
  const files = { 'packet.json': JSON.stringify(json) };
  const owners = [...json.cards, ...json.activities.flatMap((activity) => activity.events)];
  for (const { file, width, height } of owners.flatMap((owner) => owner.photos)) {
    files[file] = await createSamplePhoto({ width, height });
  }
  return files;
}

/** Returns the bytes of a zip of `files`. `options` go to jszip's generateAsync. */
export function zipFiles(files, options) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) {
    zip.file(path, content, { date: new Date('2027-03-01T18:00:00Z'), createFolders: false });
  }
  return zip.generateAsync({ type: 'nodebuffer', ...options });
}

/** Writes `bytes` to a new packet file in the cache directory, and returns its URI. */
export async function writePacketFile({ fileSystem }, bytes) {
  const uri = `${fileSystem.cacheDirectory}${randomUUID()}.ctxpkt`;
  await fileSystem.writeBytes(uri, bytes);
  return uri;
}

/** Writes `bytes` where iOS copies an opened packet, and returns its URI. */
export async function writeInboxFile({ fileSystem }, bytes, name = 'site.ctxpkt') {
  const inboxUri = `${fileSystem.documentDirectory}Inbox/`;
  await fileSystem.createDirectory(inboxUri);
  await fileSystem.writeBytes(`${inboxUri}${name}`, bytes);
  return `${inboxUri}${name}`;
}

export async function openPacketBytes(runtime, bytes) {
  return openPacket(runtime, await writePacketFile(runtime, bytes));
}

/** Returns the bytes of a packet of `entities`. */
export async function zipEntities(entities) {
  return zipFiles(await createPacketFiles(buildPacketJson(entities)));
}

/** Opens a packet of `entities` that no database has stored. */
export async function openEntityPacket(runtime, entities) {
  return openPacketBytes(runtime, await zipEntities(entities));
}

/** Exports the stored `entities` of `runtime`, and returns the URI of the packet. */
export async function exportEntityPacket(runtime, entities) {
  const { cards, activities } = partitionEntities(entities);
  const { files } = await exportPacket(runtime, {
    cardIds: cards.map((card) => card.id),
    activityIds: activities.map((activity) => activity.id),
  });
  return files[0].uri;
}

/** Exports the stored `entities` of the runtime `sender`, and opens the file on `receiver`. */
export async function sendPacket(sender, receiver, entities) {
  return openPacket(receiver, await exportEntityPacket(sender, entities));
}

/** Like sendPacket, but imports the packet and returns the result of importPacket. */
export async function transferEntities(sender, receiver, entities) {
  return importPacket(receiver, await sendPacket(sender, receiver, entities));
}

function partitionEntities(entities) {
  return {
    cards: entities.filter((entity) => !entity.events),
    activities: entities.filter((entity) => entity.events),
  };
}
