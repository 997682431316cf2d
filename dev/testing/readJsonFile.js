export async function readJsonFile(fileSystem, uri) {
  return JSON.parse(Buffer.from(await fileSystem.readBytes(uri)));
}
