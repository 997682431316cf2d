/** The members of each adapter, as docs/adapters.md describes them. */
const MEMBER_NAMES = {
  camera: ['hasPermission', 'requestPermission', 'takePhoto'],
  database: ['openConnection', 'getDatabaseSize', 'moveDatabase'],
  dialogs: ['showDialog'],
  documentPicker: ['pickFile'],
  externalStorage: [
    'pickDirectory',
    'pickFiles',
    'listEntries',
    'createSubdirectory',
    'createFile',
    'copyToDirectory',
    'deleteFile',
  ],
  fileSystem: [
    'documentDirectory',
    'cacheDirectory',
    'getAvailableBytes',
    'getFileSize',
    'getModifiedMs',
    'listDirectory',
    'createDirectory',
    'deleteEntry',
    'copyFile',
    'moveFile',
    'moveDirectory',
    'readBytes',
    'readByteRange',
    'writeBytes',
    'openWriter',
  ],
  haptics: ['playFeedback'],
  imagePicker: ['requestCameraPermission', 'takePhoto', 'pickPhotos', 'recoverCameraPhoto'],
  imageProcessor: ['writeJpeg'],
  keyValueStore: ['getItem', 'setItem', 'clear'],
  linking: ['getInitialUrl', 'subscribeToUrls', 'openSystemSettings'],
  location: ['getAccess', 'requestAccess', 'watchPosition'],
  notifications: [
    'requestPermission',
    'getPermission',
    'requestExactAlarmPermission',
    'scheduleNotification',
    'cancelNotification',
    'cancelAllNotifications',
    'subscribeToTaps',
  ],
  pdfRenderer: ['renderPdf'],
  sharing: ['shareFile', 'previewFile'],
  summarizer: ['isModelAvailable', 'generateSummary'],
  wakeLock: ['acquireWakeLock', 'releaseWakeLock'],
};

export const COMPONENT_NAMES = ['DatePicker', 'Viewfinder'];

/** Each member of the contract, such as "camera.takePhoto". */
export const MEMBER_PATHS = Object.entries(MEMBER_NAMES).flatMap(([adapterName, memberNames]) =>
  memberNames.map((memberName) => `${adapterName}.${memberName}`),
);

/** Returns the component names and member paths of `adapters`. A fake also has test controls. */
export function listMemberPaths(adapters) {
  return Object.entries(adapters).flatMap(([adapterName, adapter]) =>
    typeof adapter === 'function'
      ? adapterName
      : Object.keys(adapter).map((memberName) => `${adapterName}.${memberName}`),
  );
}
