import { v4 as createUuid } from 'uuid';
import { assertPacketSize } from '../../exporters/packet/packetErrors';
import { runWithSpaceCheck } from '../../utils/diskSpace';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { isRestoreFile } from '../backups/restoreSources';

const INCOMING_DIRECTORY_NAME = 'incoming';
// expo-document-picker puts its copies here.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function getIncomingDirectoryUri(fileSystem) {
  return `${fileSystem.cacheDirectory}${INCOMING_DIRECTORY_NAME}/`;
}

/** iOS copies each file that is opened with the app to this directory. */
function getInboxUri(fileSystem) {
  return `${fileSystem.documentDirectory}Inbox/`;
}

function isInboxFile(fileSystem, uri) {
  // iOS spells one directory as both /var and /private/var.
  const normalizeUri = (value) => value.replace('file:///private/', 'file:///');
  return normalizeUri(uri).startsWith(normalizeUri(getInboxUri(fileSystem)));
}

/**
 * Returns the URIs of the files to open for the link `url`. If several files arrive while the app
 * starts, iOS reports only the last, so a link into the Inbox opens every file that is still there.
 */
export async function listIncomingFiles({ fileSystem }, url) {
  return isInboxFile(fileSystem, url) ? fileSystem.listDirectory(getInboxUri(fileSystem)) : [url];
}

/**
 * Copies the file that another app opened at `sourceUri` into the cache, and returns the copy's URI.
 * Android can revoke access to `sourceUri` at any time.
 */
export async function copyIncomingFile({ fileSystem }, sourceUri) {
  const directoryUri = getIncomingDirectoryUri(fileSystem);
  const uri = `${directoryUri}${createUuid()}`;
  const byteCount = findSourceSize(fileSystem, sourceUri) ?? 0;
  try {
    if (!(await isRestoreFile({ fileSystem }, sourceUri))) {
      assertPacketSize(byteCount);
    }
    await runWithSpaceCheck(fileSystem, byteCount, async () => {
      await fileSystem.createDirectory(directoryUri);
      await fileSystem.copyFile(sourceUri, uri);
    });
  } catch (error) {
    await tryDeleteEntry(fileSystem, uri);
    throw error;
  } finally {
    if (isInboxFile(fileSystem, sourceUri)) {
      // A later launch repeats a failed deletion.
      await tryDeleteEntry(fileSystem, sourceUri);
    }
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

/** iOS does not let an app delete the Inbox directory itself. */
export async function deleteInboxFiles({ fileSystem }) {
  for (const uri of await fileSystem.listDirectory(getInboxUri(fileSystem))) {
    await fileSystem.deleteEntry(uri);
  }
}

/** Deletes the cached copies of packets that were opened before this launch. */
export async function deleteIncomingFiles({ fileSystem }) {
  for (const directoryName of [INCOMING_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    await fileSystem.deleteEntry(`${fileSystem.cacheDirectory}${directoryName}/`);
  }
}
