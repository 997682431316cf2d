import { quoteItemTitle, truncateLine } from '../../models/packets/itemNames';
import { UserError } from '../../utils/UserError';
import { MAX_PACKET_BYTE_COUNT } from './packetFormat';

export function assertPacketSize(byteCount) {
  if (byteCount > MAX_PACKET_BYTE_COUNT) {
    throw new UserError('This packet is too large to import. The limit is 300 MB.');
  }
}

export class CorruptPacketError extends UserError {
  constructor(problem, cause) {
    super(`This packet is damaged: ${problem}. Ask for it again.`, { cause });
  }
}

/** Returns the words that name a packet's photo in an error message. */
export function describePhoto({ owner, file, fieldPath }) {
  return `in ${quoteItemTitle(owner)}, the photo “${truncateLine(file)}” at ${fieldPath}`;
}
