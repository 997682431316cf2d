import { Platform } from 'react-native';
import { AndroidDatePicker } from './AndroidDatePicker';
import { camera } from './camera';
import { database } from './database';
import { dialogs } from './dialogs';
import { documentPicker } from './documentPicker';
import { externalStorage } from './externalStorage';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { IosDatePicker } from './IosDatePicker';
import { keyValueStore } from './keyValueStore';
import { linking } from './linking';
import { location } from './location';
import { notifications } from './notifications';
import { pdfRenderer } from './pdfRenderer';
import { sharing } from './sharing';
import { summarizer } from './summarizer';
import { Viewfinder } from './Viewfinder';
import { wakeLock } from './wakeLock';

/** The phone's implementation of the contracts in docs/adapters.md. */
export const deviceAdapters = {
  camera,
  database,
  dialogs,
  documentPicker,
  externalStorage,
  fileSystem,
  haptics,
  imagePicker,
  imageProcessor,
  keyValueStore,
  linking,
  location,
  notifications,
  pdfRenderer,
  sharing,
  summarizer,
  wakeLock,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  Viewfinder,
};
