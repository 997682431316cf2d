/** Returns the URIs of all files in the cache directory, at any depth. */
export async function listCacheFiles(fileSystem, directoryUri = fileSystem.cacheDirectory) {
  const fileUris = [];
  for (const uri of await fileSystem.listDirectory(directoryUri)) {
    fileUris.push(...(uri.endsWith('/') ? await listCacheFiles(fileSystem, uri) : [uri]));
  }
  return fileUris;
}
