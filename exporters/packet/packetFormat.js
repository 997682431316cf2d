export const PACKET_FILE_TYPE = {
  extension: 'ctxpkt',
  mimeType: 'application/vnd.field-notes-capture.packet+zip',
};
export const PACKET_JSON_NAME = 'packet.json';

/** The limit for one packet file, packed or unpacked. Import reads the whole file into memory. */
export const MAX_PACKET_BYTE_COUNT = 300_000_000;
