export function createNodeSharing(fileSystem) {
  const sharedFiles = [];
  const previewedFiles = [];

  function assertFileExists(uri) {
    if (fileSystem.getFileSize(uri) === null) {
      throw new Error(`The file does not exist: uri=${uri}`);
    }
  }

  return {
    async shareFile({ uri, mimeType }) {
      assertFileExists(uri);
      sharedFiles.push({ uri, mimeType });
    },
    async previewFile({ uri, mimeType }) {
      assertFileExists(uri);
      previewedFiles.push({ uri, mimeType });
    },

    // Test controls
    getSharedFiles: () => [...sharedFiles],
    getPreviewedFiles: () => [...previewedFiles],
  };
}
