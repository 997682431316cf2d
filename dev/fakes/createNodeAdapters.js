import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createSamplePhoto } from '../sampleData/createSamplePhoto';
import { createNodeDatabase } from './node/createNodeDatabase';
import { createNodeDialogs } from './node/createNodeDialogs';
import { createNodeDocumentPicker } from './node/createNodeDocumentPicker';
import { createNodeExternalStorage } from './node/createNodeExternalStorage';
import { createNodeFileSystem } from './node/createNodeFileSystem';
import { createNodeImagePicker } from './node/createNodeImagePicker';
import { createNodeImageProcessor } from './node/createNodeImageProcessor';
import { createNodeKeyValueStore } from './node/createNodeKeyValueStore';
import { createNodePdfRenderer } from './node/createNodePdfRenderer';
import { createNodeSharing } from './node/createNodeSharing';
import { createFakeCamera } from './shared/createFakeCamera';
import { createFakeHaptics } from './shared/createFakeHaptics';
import { createFakeLinking } from './shared/createFakeLinking';
import { createFakeLocation } from './shared/createFakeLocation';
import { createFakeNotifications } from './shared/createFakeNotifications';
import { createFakeSummarizer } from './shared/createFakeSummarizer';
import { createFakeWakeLock } from './shared/createFakeWakeLock';

/**
 * Returns a fake of every adapter except the views, for tests and scripts. Files are stored in
 * `rootDirectory`, or in a new temporary directory. `databaseBytes` is an initial database file.
 * `dispose()` closes Chromium and deletes the temporary directory, never a given `rootDirectory`.
 */
export async function createNodeAdapters({ rootDirectory, databaseBytes } = {}) {
  const directory = rootDirectory ?? fs.mkdtempSync(path.join(os.tmpdir(), 'field-notes-'));
  const fileSystem = createNodeFileSystem(directory);
  const pdfRenderer = createNodePdfRenderer(fileSystem);

  return {
    camera: createFakeCamera(fileSystem, createSamplePhoto),
    database: await createNodeDatabase({ databaseBytes, fileSystem }),
    dialogs: createNodeDialogs(),
    documentPicker: createNodeDocumentPicker(fileSystem),
    externalStorage: createNodeExternalStorage(directory),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createNodeImagePicker(fileSystem),
    imageProcessor: createNodeImageProcessor(fileSystem),
    keyValueStore: createNodeKeyValueStore(),
    linking: createFakeLinking(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    pdfRenderer,
    sharing: createNodeSharing(fileSystem),
    summarizer: createFakeSummarizer(),
    wakeLock: createFakeWakeLock(),
    async dispose() {
      await pdfRenderer.dispose();
      if (!rootDirectory) {
        fs.rmSync(directory, { recursive: true, force: true });
      }
    },
  };
}
