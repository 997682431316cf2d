import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
// Android's provider of internal storage, SD cards and USB drives. Its ids are `volume:path`.
const VOLUME_PROVIDER_URI = 'content://com.android.externalstorage.documents/';

async function pickDirectory() {
  try {
    return describeEntry(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

async function pickFiles() {
  // Android returns the content:// URI of the original. iOS soon deletes its own temporary copy.
  const result = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return (result.assets ?? []).map(({ name, uri }) => ({
    name,
    uri,
    isDirectory: false,
    isCopy: uri.startsWith('file:'),
  }));
}

function describeEntry(entry) {
  const { name, uri } = entry;
  return {
    name: uri.startsWith(VOLUME_PROVIDER_URI) ? name.split(':').at(-1) : name,
    uri,
    isDirectory: entry instanceof Directory,
  };
}

async function listEntries(directoryUri) {
  const directory = new Directory(directoryUri);
  const entries = directory.list().map(describeEntry);
  if (directoryUri.startsWith('file:') || directoryUri.startsWith(VOLUME_PROVIDER_URI)) {
    return entries;
  }
  // The URIs of other providers hold no name. Only info() has the names, in the order of list(),
  // and it is slow: it also sums the size of the whole tree.
  const names = directory.info().files;
  if (names.length !== entries.length) {
    throw new Error(`The directory changed while it was listed: directoryUri=${directoryUri}`);
  }
  return entries.map((entry, index) => ({ ...entry, name: names[index] }));
}

async function createSubdirectory(directoryUri, name) {
  return new Directory(directoryUri).createDirectory(name).uri;
}

// File.create() throws in a picked Android directory.
async function createFile(directoryUri, { name, mimeType }) {
  const file = new Directory(directoryUri).createFile(name, mimeType);
  const handle = file.open(FileMode.WriteOnly);
  return {
    uri: file.uri,
    appendBytes: (bytes) => handle.writeBytes(bytes),
    closeFile: async () => handle.close(),
  };
}

async function copyToDirectory(sourceUri, directoryUri, description) {
  const source = new File(sourceUri);
  if (directoryUri.startsWith('file:')) {
    await source.copy(new File(directoryUri + encodeURIComponent(description.name)));
    return;
  }
  // On Android, File.copy() keeps the source's name, and searches the whole directory for it.
  const bytes = await source.bytes();
  const file = await createFile(directoryUri, description);
  await file.appendBytes(bytes).finally(file.closeFile);
}

export const externalStorage = {
  pickDirectory,
  pickFiles,
  listEntries,
  createSubdirectory,
  createFile,
  copyToDirectory,
  deleteFile: async (uri) => new File(uri).delete(),
};
