import { format } from 'date-fns/format';
import { buildPacketVolumes } from '../../exporters/packet/buildPacketVolumes';
import { PACKET_FILE_TYPE } from '../../exporters/packet/packetFormat';
import { writeZipVolumes } from '../../exporters/writeZipVolumes';
import { listItemPhotos, mapItemPhotos } from '../../models/item';
import { getVersionHash } from '../../models/packets/contentHash';
import { createVersionRecord } from '../../models/packets/versions';
import { getLabels } from '../../storage/settings';
import { getRecordsByItemId, upsertVersionRecords } from '../../storage/versionRecords';
import { createYielder } from '../../utils/createYielder';
import { isCompleteJpeg } from '../../utils/imageFiles';
import { mapWithYields } from '../../utils/mapWithYields';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { sumBy } from '../../utils/sumBy';
import { UserError } from '../../utils/UserError';
import { getZipByteCount } from '../../utils/writeZip';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';
import { runExportJob } from '../runExportJob';
import { loadPacketItems } from './loadPacketItems';

/**
 * Returns `{ volumeByteCounts, photoCount, omissions }` of what exportPacket writes. An omission is an
 * `item` with those of its `photos` whose file is missing or truncated.
 */
export async function estimatePacket(runtime, { cardIds, activityIds, signal }) {
  const { items, volumes, omissions } = await planPacket(runtime, { cardIds, activityIds, signal });
  const photoCount = items.flatMap(listItemPhotos).length;
  return { volumeByteCounts: volumes.map(getZipByteCount), photoCount, omissions };
}

/**
 * Writes the cards `cardIds` and the activities `activityIds` as one or more packet files, and
 * records their versions as sent. Returns `{ files, omissions }`; see estimatePacket.
 */
export async function exportPacket(runtime, { cardIds, activityIds, onProgress, signal }) {
  await rejectOnAbort(convertPendingPhotos(runtime), signal);
  const { items, volumes, omissions } = await planPacket(runtime, { cardIds, activityIds, signal });
  if (volumes.length === 0) {
    throw new UserError('Choose a card or an activity to share');
  }

  async function writeFiles(outputDirectory) {
    const files = await writeZipVolumes({
      fileSystem: runtime.fileSystem,
      outputDirectory,
      fileBaseName: `Field notes ${format(new Date(), "yyyy-MM-dd 'at' HH-mm-ss")}`,
      fileType: PACKET_FILE_TYPE,
      volumes,
      onProgress,
      signal,
    });
    await recordSentVersions(runtime.database, items, signal);
    return files;
  }

  const job = { estimatedByteCount: sumBy(volumes, getZipByteCount), signal };
  return { files: await runExportJob(runtime, job, writeFiles), omissions };
}

async function planPacket(runtime, { cardIds = [], activityIds = [], signal }) {
  const storedItems = await loadPacketItems(runtime, { cardIds, activityIds, signal });
  const omissions = await findUnreadablePhotos(runtime.fileSystem, storedItems, signal);
  const omittedPhotos = new Set(omissions.flatMap((omission) => omission.photos));
  const readableItems = storedItems.map((item) =>
    mapItemPhotos(item, (photos) => photos.filter((photo) => !omittedPhotos.has(photo))),
  );
  const items = await addAncestorHashes(runtime.database, readableItems);
  const labels = await getLabels(runtime.keyValueStore);
  const volumes = await buildPacketVolumes(items, { labels, now: new Date(), signal });
  return { items, volumes, omissions };
}

async function findUnreadablePhotos(fileSystem, items, signal) {
  const yieldIfDue = createYielder(signal);
  const omissions = [];
  for (const item of items) {
    const photos = [];
    for (const photo of listItemPhotos(item)) {
      if (photo.entry === null || !(await isCompleteJpeg(fileSystem, photo.entry.uri))) {
        photos.push(photo);
      }
      await yieldIfDue();
    }
    omissions.push({ item, photos });
  }
  return omissions.filter(({ photos }) => photos.length > 0);
}

async function addAncestorHashes(database, items) {
  const itemIds = items.map((item) => item.itemId);
  const recordsByItemId = await getRecordsByItemId(database, itemIds);
  return items.map((item) => {
    const hashes = recordsByItemId.get(item.itemId).map((record) => record.contentHash);
    return { ...item, ancestorHashes: [...new Set(hashes)] };
  });
}

async function recordSentVersions(database, items, signal) {
  const createRecord = (item) => createVersionRecord(item, getVersionHash(item), 'sent');
  await upsertVersionRecords(database, await mapWithYields(items, createRecord, signal));
}
