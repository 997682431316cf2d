const { version } = require('./package.json');
const launcherBadgePermissions = require('./plugins/launcherBadgePermissions.json');
const { widgetActions } = require('./widgets/widgetActions.json');

const APP_ID = 'com.fieldnotescapture.app';
const BUILD_NUMBER = 2;
const PACKET_TYPE_ID = `${APP_ID}.packet`;
const PACKET_TYPE_NAME = 'Field Notes packet';
const PACKET_MIME_TYPE = 'application/vnd.field-notes-capture.packet+zip';

// These repeat theme.js, which Node cannot load because it imports react-native.
const PRIMARY_COLOR = '#FFAC32';
const ACCENT_COLOR = '#9A5B00';

// The project template and libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...launcherBadgePermissions,
];

const ios = {
  bundleIdentifier: APP_ID,
  buildNumber: String(BUILD_NUMBER),
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: PACKET_TYPE_ID,
        UTTypeDescription: PACKET_TYPE_NAME,
        // The Files app would unpack a type that conforms to public.zip-archive.
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['ctxpkt'],
          'public.mime-type': [PACKET_MIME_TYPE],
        },
      },
    ],
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: PACKET_TYPE_NAME,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [PACKET_TYPE_ID],
      },
    ],
    // iOS then copies an opened packet into the app's Inbox directory.
    LSSupportsOpeningDocumentsInPlace: false,
  },
};

const android = {
  package: APP_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/monochrome-icon.png',
    backgroundColor: PRIMARY_COLOR,
  },
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // A content URI often has no extension, and most senders give a packet a generic type.
      data: [PACKET_MIME_TYPE, 'application/octet-stream', 'application/zip'].map((mimeType) => ({
        scheme: 'content',
        mimeType,
      })),
    },
  ],
};

const imagePickerOptions = {
  cameraPermission: 'Take photos for your cards and activities. They stay on this phone.',
  photosPermission: 'Add photos from your library to your cards and activities.',
  microphonePermission: false,
};

const cameraOptions = {
  cameraPermission: imagePickerOptions.cameraPermission,
  microphonePermission: false,
  recordAudioAndroid: false,
  barcodeScannerEnabled: false,
};

const locationOptions = {
  locationWhenInUsePermission:
    'Record where each card was made, for your reports and maps. Positions stay on this phone.',
  locationFullAccuracyPermission: 'Record exactly where each card was made.',
  locationAlwaysAndWhenInUsePermission: false,
  locationAlwaysPermission: false,
  motionUsagePermission: false,
};

const notificationOptions = {
  icon: './assets/notification-icon.png',
  color: ACCENT_COLOR,
  enableRemoteNotifications: false,
};

const splashScreenOptions = {
  image: './assets/splash-icon.png',
  imageWidth: 180,
  backgroundColor: PRIMARY_COLOR,
};

const iosWidgetOptions = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: widgetActions.map(({ widgetName, label, description }) => ({
    name: widgetName,
    displayName: label,
    description,
    ios: {
      supportedFamilies: ['accessoryCircular', 'accessoryRectangular'],
      initialLayout: './widgets/lockScreenWidgets.js',
    },
  })),
};

const androidWidgetOptions = {
  widgets: [
    {
      name: 'CaptureWidget',
      label: 'Quick capture',
      description: 'Take a photo, write a card or start an activity',
      previewImage: './assets/widget-preview.png',
      minWidth: '250dp',
      minHeight: '60dp',
      targetCellWidth: 4,
      targetCellHeight: 1,
      resizeMode: 'horizontal',
    },
  ],
};

const buildProperties = {
  android: {
    // WorkManager, which draws the Android widget, instantiates these classes by reflection.
    extraProguardRules: [
      '-keep class androidx.work.** { *; }',
      '-keep class com.reactnativeandroidwidget.** { *; }',
    ].join('\n'),
  },
};

module.exports = {
  name: 'Field Notes Capture',
  slug: 'field-notes-capture',
  version,
  scheme: ['fieldnotescapture', 'app'],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios,
  android,
  plugins: [
    ['expo-build-properties', buildProperties],
    ['expo-camera', cameraOptions],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', imagePickerOptions],
    ['expo-location', locationOptions],
    ['expo-notifications', notificationOptions],
    ['expo-splash-screen', splashScreenOptions],
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
    ['./plugins/withAndroidAutolinkingExclusions', { packageNames: ['expo-widgets', '@expo/ui'] }],
    './plugins/withAndroidLightTheme',
    './plugins/withAndroidOfflineRelease',
    './plugins/withAndroidScannerExclusion',
    './plugins/withAndroidStaleLinkRemoval',
    './plugins/withIosBackupExclusion',
  ],
};
