import { assertPacketSize } from '../../exporters/packet/packetErrors';
import { readPacket } from '../../exporters/packet/readPacket';
import { getClockLeadMs } from '../../models/packets/senderClock';
import { UserError } from '../../utils/UserError';
import { classifyPacketItems } from './classifyPacketItems';

/**
 * Validates the packet file at `uri`, and returns `{ part, clockLeadMs, items }` for importPacket, with
 * the items of classifyPacketItems. The result holds the file's bytes, so `uri` is not read again.
 * The content of photos is verified only on import.
 */
export async function openPacket(runtime, uri, { signal } = {}) {
  const packet = await readPacket(await readPacketFile(runtime.fileSystem, uri), signal);
  return {
    part: packet.part,
    clockLeadMs: getClockLeadMs(packet.exportedAt, new Date()),
    items: await classifyPacketItems(runtime, packet.items, signal),
  };
}

async function readPacketFile(fileSystem, uri) {
  try {
    assertPacketSize(fileSystem.getFileSize(uri) ?? 0);
    return await fileSystem.readBytes(uri);
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError('This file could not be read. Save it to this phone and open it again.', {
          cause: error,
        });
  }
}
