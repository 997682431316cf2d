/** Returns the URIs of all files in `directoryUri`, at any depth. */
export async function listFiles(fileSystem, directoryUri) {
  const fileUris = [];
  for (const uri of await fileSystem.listDirectory(directoryUri)) {
    fileUris.push(...(uri.endsWith('/') ? await listFiles(fileSystem, uri) : [uri]));
  }
  return fileUris;
}
