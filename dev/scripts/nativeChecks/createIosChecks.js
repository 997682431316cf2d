import assert from 'node:assert/strict';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { PACKET_FILE_TYPE } from '../../../exporters/packet/packetFormat';
import { readTextFile } from './readTextFile';
import { REPOSITORY_DIRECTORY, runPackageScript } from './runPackageScript';

const PERMISSION_PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEBUG_PROMPT_KEY = 'NSLocalNetworkUsageDescription';

export function createIosChecks(projectDirectory) {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const infoPlist = plist.parse(readTextFile(sourceDirectory, 'Info.plist'));

  return {
    'iOS: the app asks only for the camera, photos and location while in use'() {
      const promptKeys = Object.keys(infoPlist).filter(
        (key) => key.endsWith('UsageDescription') && key !== DEBUG_PROMPT_KEY,
      );
      assert.deepEqual(promptKeys.sort(), PERMISSION_PROMPT_KEYS);
    },
    'iOS: each permission prompt states what it is for'() {
      const prompts = [
        ...PERMISSION_PROMPT_KEYS.map((key) => infoPlist[key]),
        ...Object.values(infoPlist.NSLocationTemporaryUsageDescriptionDictionary),
      ];
      prompts.forEach((prompt) => assert.match(prompt, /\bcards?\b/));
    },
    'iOS: no target has a push or iCloud entitlement'() {
      const entitlementKeys = IOSConfig.Paths.getAllEntitlementsPaths(projectDirectory).map(
        (filePath) => Object.keys(plist.parse(readTextFile(filePath))),
      );
      const appGroupKeys = ['com.apple.security.application-groups'];
      assert.deepEqual(entitlementKeys, [appGroupKeys, appGroupKeys]);
    },
    'iOS: there is no background mode'() {
      assert.equal(infoPlist.UIBackgroundModes, undefined);
    },
    'iOS: the update service is not linked'() {
      const args = ['resolve', '--platform', 'apple', '--json'];
      const { modules } = JSON.parse(
        runPackageScript(REPOSITORY_DIRECTORY, 'expo/bin/autolinking', args),
      );
      assert.ok(modules.every(({ packageName }) => packageName !== 'expo-updates'));
      const expoPlist = plist.parse(readTextFile(sourceDirectory, 'Supporting/Expo.plist'));
      assert.equal(expoPlist.EXUpdatesEnabled, false);
    },
    'iOS: the document directory is excluded from backups at launch'() {
      const source = readTextFile(sourceDirectory, 'AppDelegate.swift');
      assert.match(source, /isExcludedFromBackup = true.*return super\.application/s);
    },
    'iOS: the widgets’ URLs open the app'() {
      assert.ok(
        infoPlist.CFBundleURLTypes.some((type) =>
          type.CFBundleURLSchemes.includes('fieldnotescapture'),
        ),
      );
    },
    'iOS: app:// URLs open the app'() {
      assert.ok(infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('app')));
    },
    'iOS: .ctxpkt files open the app as a copy'() {
      const [packetType] = infoPlist.UTExportedTypeDeclarations;
      const [documentType] = infoPlist.CFBundleDocumentTypes;
      assert.deepEqual(packetType.UTTypeTagSpecification['public.filename-extension'], [
        PACKET_FILE_TYPE.extension,
      ]);
      assert.deepEqual(packetType.UTTypeTagSpecification['public.mime-type'], [
        PACKET_FILE_TYPE.mimeType,
      ]);
      assert.deepEqual(documentType.LSItemContentTypes, [packetType.UTTypeIdentifier]);
      assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
    },
    'iOS: the theme is light'() {
      assert.equal(infoPlist.UIUserInterfaceStyle, 'Light');
    },
  };
}
