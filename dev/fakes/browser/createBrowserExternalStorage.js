import { getEntryName } from '../../../utils/getEntryName';
import { writeCacheFile } from '../shared/writeCacheFile';
import { selectFiles } from './selectFiles';

/** The picked directory is always one simulated drive, which Delete all data does not touch. */
export function createBrowserExternalStorage(fileSystem) {
  async function copySelectedFile(file) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const uri = await writeCacheFile(fileSystem, { directoryName: 'DocumentPicker', bytes });
    return { name: file.name, uri, isDirectory: false, isCopy: true };
  }

  return {
    pickDirectory: async () => describeUri(fileSystem.driveDirectory),
    pickFiles: async () =>
      Promise.all((await selectFiles({ multiple: true })).map(copySelectedFile)),
    listEntries: async (uri) => (await fileSystem.listDirectory(uri)).map(describeUri),
    async createSubdirectory(directoryUri, name) {
      const uri = `${directoryUri}${encodeURIComponent(name)}/`;
      await fileSystem.createDirectory(uri);
      return uri;
    },
    async createFile(directoryUri, { name }) {
      const uri = `${directoryUri}${encodeURIComponent(name)}`;
      const writer = fileSystem.openWriter(uri);
      return {
        uri,
        appendBytes: async (bytes) => writer.writeBytes(bytes),
        closeFile: async () => writer.close(),
      };
    },
    copyToDirectory: (sourceUri, directoryUri, { name }) =>
      fileSystem.copyFile(sourceUri, `${directoryUri}${encodeURIComponent(name)}`),
    deleteFile: (uri) => fileSystem.deleteEntry(uri),
  };
}

function describeUri(uri) {
  return { name: getEntryName(uri), uri, isDirectory: uri.endsWith('/') };
}
