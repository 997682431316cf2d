import { writeCacheFile } from '../shared/writeCacheFile';
import { selectFiles } from './selectFiles';

export function createBrowserDocumentPicker(fileSystem) {
  return {
    async pickFile() {
      const [file] = await selectFiles();
      if (!file) {
        return null;
      }
      const bytes = new Uint8Array(await file.arrayBuffer());
      return writeCacheFile(fileSystem, { directoryName: 'DocumentPicker', bytes });
    },
  };
}
