import { buildPacketVolumes } from '../../exporters/packet/buildPacketVolumes';
import { PACKET_FILE_TYPE } from '../../exporters/packet/packetFormat';
import { writeZipVolumes } from '../../exporters/writeZipVolumes';
import { getLocalDate } from '../../models/captureTime';
import { listItemPhotos } from '../../models/item';
import { getLabels } from '../../storage/settings';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { sumBy } from '../../utils/sumBy';
import { UserError } from '../../utils/UserError';
import { getZipByteCount } from '../../utils/writeZip';
import { convertPendingPhotos } from '../photos/convertPendingPhotos';
import { runExportJob } from '../runExportJob';
import { loadPacketItems } from './loadPacketItems';

/** Returns `{ byteCount, volumeCount, photoCount, missingPhotoCount }` of what exportPacket writes. */
export async function estimatePacket(runtime, { cardIds, activityIds, signal }) {
  const { volumes, ...counts } = await planPacket(runtime, { cardIds, activityIds, signal });
  return { ...counts, volumeCount: volumes.length };
}

/**
 * Writes the cards `cardIds` and the activities `activityIds` as one or more packet files. Returns
 * `{ files, missingPhotoCount }`, which counts the photos left out because they have no file.
 */
export async function exportPacket(runtime, { cardIds, activityIds, onProgress, signal }) {
  await rejectOnAbort(convertPendingPhotos(runtime), signal);
  const plan = await planPacket(runtime, { cardIds, activityIds, signal });
  if (plan.volumes.length === 0) {
    throw new UserError('Choose a card or an activity to share');
  }
  const job = { estimatedByteCount: plan.byteCount, signal };
  const files = await runExportJob(runtime, job, (outputDirectory) =>
    writeZipVolumes({
      fileSystem: runtime.fileSystem,
      outputDirectory,
      fileBaseName: `Field notes ${getLocalDate(new Date())}`,
      fileType: PACKET_FILE_TYPE,
      volumes: plan.volumes,
      onProgress,
      signal,
    }),
  );
  return { files, missingPhotoCount: plan.missingPhotoCount };
}

async function planPacket(runtime, { cardIds = [], activityIds = [], signal }) {
  const stored = await loadPacketItems(runtime, { cardIds, activityIds, signal });
  const labels = await getLabels(runtime.keyValueStore);
  const volumes = await buildPacketVolumes(stored.items, { labels, now: new Date(), signal });
  return {
    volumes,
    byteCount: sumBy(volumes, getZipByteCount),
    photoCount: stored.items.flatMap(listItemPhotos).length,
    missingPhotoCount: stored.missingPhotoCount,
  };
}
