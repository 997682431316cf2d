import JSZip from 'jszip';

/** Returns an object that maps each entry name of the zip at `uri` to a Buffer, in zip order. */
export async function readZipEntries(fileSystem, uri) {
  const zip = await JSZip.loadAsync(await fileSystem.readBytes(uri), { checkCRC32: true });
  const entries = {};
  for (const file of Object.values(zip.files)) {
    entries[file.name] = await file.async('nodebuffer');
  }
  return entries;
}
