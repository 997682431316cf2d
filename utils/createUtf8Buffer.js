import { sumBy } from './sumBy';

/**
 * Collects text as UTF-8 bytes. Joining strings instead would keep several copies of a large text
 * in memory: the fragments, the joined string and its encoding.
 */
export function createUtf8Buffer() {
  const encoder = new TextEncoder();
  const chunks = [];
  return {
    appendText(text) {
      chunks.push(encoder.encode(text));
    },
    getBytes() {
      const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
  };
}
