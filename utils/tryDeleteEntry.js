/**
 * Deletes the file or directory `uri`, and never rejects. Use it where a failed deletion must not
 * replace the caller's own result or error, for entries that the next launch also deletes.
 */
export function tryDeleteEntry(fileSystem, uri) {
  return fileSystem.deleteEntry(uri).catch(() => {});
}
