/** Writes `bytes` to a new file in a subdirectory of the cache directory, and returns its URI. */
export async function writeCacheFile(fileSystem, { directoryName, extension = '', bytes }) {
  const directoryUri = `${fileSystem.cacheDirectory}${directoryName}/`;
  const uri = `${directoryUri}${crypto.randomUUID()}${extension}`;
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.writeBytes(uri, bytes);
  return uri;
}
