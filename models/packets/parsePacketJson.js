import { decodeJson, validateData } from '../parseDataJson';
import { packetSchema } from './dataSchema';

const PACKET_FILE_KIND = {
  noun: 'packet',
  verb: 'import',
  fileName: 'packet.json',
  // A full packet of the shortest possible cards has 3,500,000 values in 450,000 containers.
  limits: { maxValueCount: 5_000_000, maxContainerCount: 1_000_000 },
  schema: packetSchema,
};

/** Resolves to the validated content of packet.json, or rejects with a UserError that names the field. */
export async function parsePacketJson(bytes, signal) {
  return validateData(await decodeJson(bytes, PACKET_FILE_KIND, signal), PACKET_FILE_KIND, signal);
}
