/** Returns the decoded name of the file or directory at `uri`. */
export function getEntryName(uri) {
  return decodeURIComponent(uri.split('/').filter(Boolean).at(-1));
}
