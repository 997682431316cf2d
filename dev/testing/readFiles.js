export async function readJsonFile(fileSystem, uri) {
  return JSON.parse(Buffer.from(await fileSystem.readBytes(uri)));
}

/** Jest compares a long string much faster than an array of bytes. */
export async function readBase64File(fileSystem, uri) {
  return Buffer.from(await fileSystem.readBytes(uri)).toString('base64');
}
