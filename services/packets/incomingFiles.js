import { v4 as createUuid } from 'uuid';
import { assertPacketSize } from '../../exporters/packet/packetErrors';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';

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
  const byteCount = findSourceSize(fileSystem, sourceUri) ?? 0;
  try {
    assertPacketSize(byteCount);
    await runWithSpaceCheck(fileSystem, byteCount, async () => {
      await fileSystem.createDirectory(directoryUri);
      await fileSystem.copyFile(sourceUri, uri);
    });
  } catch (error) {
    await tryDeleteEntry(fileSystem, uri);
    throw error;
  } finally {
    // A later launch repeats a failed deletion.
    await deleteInboxFiles({ fileSystem }).catch(() => {});
  }
  return uri;
}

/** Returns null if the other app does not reveal the size. openPacket checks that of the copy. */
function findSourceSize(fileSystem, sourceUri) {
  try {
    return fileSystem.getFileSize(sourceUri);
  } catch {
    return null;
  }
}

/** iOS copies each opened packet to Inbox, and does not let an app delete that directory itself. */
export async function deleteInboxFiles({ fileSystem }) {
  for (const uri of await fileSystem.listDirectory(`${fileSystem.documentDirectory}Inbox/`)) {
    await fileSystem.deleteEntry(uri);
  }
}

/** Deletes the cached copies of packets that were opened before this launch. */
export async function deleteIncomingFiles({ fileSystem }) {
  for (const directoryName of [INCOMING_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    await fileSystem.deleteEntry(`${fileSystem.cacheDirectory}${directoryName}/`);
  }
}
