const OBJECT_URL_LIFETIME_MS = 60_000;

/** Sharing and previewing both download the file. */
export function createBrowserSharing(fileSystem) {
  async function downloadFile({ uri, mimeType }) {
    const blob = new Blob([await fileSystem.readBytes(uri)], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = decodeURIComponent(uri.split('/').pop());
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  }

  return { shareFile: downloadFile, previewFile: downloadFile };
}
