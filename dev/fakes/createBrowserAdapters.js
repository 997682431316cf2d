import { createBrowserSamplePhoto } from '../sampleData/createBrowserSamplePhoto';
import { acquireStorageLock } from './browser/acquireStorageLock';
import { createBrowserDatabase } from './browser/createBrowserDatabase';
import { createBrowserDialogs } from './browser/createBrowserDialogs';
import { createBrowserDocumentPicker } from './browser/createBrowserDocumentPicker';
import { createBrowserExternalStorage } from './browser/createBrowserExternalStorage';
import { createBrowserFileSystem } from './browser/createBrowserFileSystem';
import { createBrowserImagePicker } from './browser/createBrowserImagePicker';
import { createBrowserImageProcessor } from './browser/createBrowserImageProcessor';
import { createBrowserKeyValueStore } from './browser/createBrowserKeyValueStore';
import { createBrowserPdfRenderer } from './browser/createBrowserPdfRenderer';
import { createBrowserSharing } from './browser/createBrowserSharing';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeViewfinder } from './FakeViewfinder';
import { createFakeCamera } from './shared/createFakeCamera';
import { createFakeHaptics } from './shared/createFakeHaptics';
import { createFakeLinking } from './shared/createFakeLinking';
import { createFakeLocation } from './shared/createFakeLocation';
import { createFakeNotifications } from './shared/createFakeNotifications';
import { createFakeSummarizer } from './shared/createFakeSummarizer';
import { createFakeWakeLock } from './shared/createFakeWakeLock';

/** Returns a fake of every adapter for the browser preview. Stored data survives a reload. */
export async function createBrowserAdapters() {
  await acquireStorageLock();
  const fileSystem = await createBrowserFileSystem();

  return {
    camera: createFakeCamera(fileSystem, createBrowserSamplePhoto),
    database: await createBrowserDatabase(fileSystem),
    DatePicker: FakeDatePicker,
    dialogs: createBrowserDialogs(),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    externalStorage: createBrowserExternalStorage(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createBrowserImagePicker(fileSystem),
    imageProcessor: createBrowserImageProcessor(fileSystem),
    keyValueStore: createBrowserKeyValueStore(),
    linking: createFakeLinking(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    pdfRenderer: createBrowserPdfRenderer(fileSystem),
    sharing: createBrowserSharing(fileSystem),
    summarizer: createFakeSummarizer(),
    Viewfinder: FakeViewfinder,
    wakeLock: createFakeWakeLock(),
  };
}
