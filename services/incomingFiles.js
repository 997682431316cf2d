import { v4 as createUuid } from 'uuid';
import { runWithSpaceCheck } from '../utils/runWithSpaceCheck';

const INCOMING_DIRECTORY_NAME = 'incoming';
// expo-document-picker puts its copies here.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/**
 * Copies the file that another app opened at `sourceUri` into the cache, and returns the copy's URI.
 * Android can revoke access to `sourceUri` at any time.
 */
export async function copyIncomingFile({ fileSystem }, sourceUri) {
  const directoryUri = `${fileSystem.cacheDirectory}${INCOMING_DIRECTORY_NAME}/`;
  const uri = `${directoryUri}${createUuid()}`;
  try {
    await runWithSpaceCheck(fileSystem, 0, async () => {
      await fileSystem.createDirectory(directoryUri);
      await fileSystem.copyFile(sourceUri, uri);
    });
  } catch (error) {
    await fileSystem.deleteEntry(uri);
    throw error;
  }
  // iOS delivers an opened file as a copy in this directory, and never deletes it.
  await fileSystem.deleteEntry(`${fileSystem.documentDirectory}Inbox/`);
  return uri;
}

/** Deletes the cached copies of packets that were opened before this launch. */
export async function deleteIncomingFiles({ fileSystem }) {
  for (const directoryName of [INCOMING_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    await fileSystem.deleteEntry(`${fileSystem.cacheDirectory}${directoryName}/`);
  }
}
