import fs from 'node:fs';
import { writeCacheFile } from '../shared/writeCacheFile';

/** Without a queued file, the picker is cancelled. */
export function createNodeDocumentPicker(fileSystem) {
  const queuedFiles = [];

  return {
    async pickFile() {
      const bytes = queuedFiles.shift();
      return bytes ? writeCacheFile(fileSystem, { directoryName: 'DocumentPicker', bytes }) : null;
    },

    // Test controls
    /** Queues the result of one pickFile call, as `{ path }` or `{ bytes }`. */
    queueFile({ path, bytes }) {
      queuedFiles.push(bytes ?? fs.readFileSync(path));
    },
  };
}
