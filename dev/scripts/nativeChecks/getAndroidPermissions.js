// Gradle merges the manifests, and it needs the Android SDK. This repeats its rules for permissions.
import fs from 'node:fs';
import path from 'node:path';
import launcherBadgePermissions from '../../../plugins/launcherBadgePermissions.json';
import { listElements, parseXml } from '../../testing/parseXml';
import { readTextFile } from './readTextFile';
import { REPOSITORY_DIRECTORY, runPackageScript } from './runPackageScript';

// The manifests of Maven artifacts are not in node_modules, so known permissions are listed here.
const PERMISSIONS_BY_MAVEN_ARTIFACT = {
  'androidx.work:work-runtime': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': launcherBadgePermissions,
};

function runAutolinking(command, excludedPackages) {
  const args = [command, '--platform', 'android', '--json', '--exclude', ...excludedPackages];
  return JSON.parse(runPackageScript(REPOSITORY_DIRECTORY, 'expo/bin/autolinking', args));
}

/** Returns the Gradle project directory of each library that `androidDirectory` autolinks. */
export function getLibraryDirectories(androidDirectory) {
  const settings = readTextFile(androidDirectory, 'settings.gradle');
  const excludedPackages = JSON.parse(settings.match(/expoAutolinking\.exclude = (.+)/)[1]);
  const { modules } = runAutolinking('resolve', excludedPackages);
  const { dependencies, reactNativePath } = runAutolinking('react-native-config', excludedPackages);
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

function getExistingPaths(directories, relativePaths) {
  return directories
    .flatMap((directory) => relativePaths.map((relativePath) => path.join(directory, relativePath)))
    .filter((filePath) => fs.existsSync(filePath));
}

function getMavenPermissions(libraryDirectories) {
  const buildScripts = getExistingPaths(libraryDirectories, ['build.gradle', 'build.gradle.kts'])
    .map((filePath) => readTextFile(filePath))
    .join('\n');
  return Object.entries(PERMISSIONS_BY_MAVEN_ARTIFACT)
    .filter(([artifact]) => buildScripts.includes(artifact))
    .flatMap(([, permissions]) => permissions);
}

/** Returns the sorted permissions of the merged manifest. `buildType` is 'debug' or 'release'. */
export function getAndroidPermissions({ androidDirectory, libraryDirectories, buildType }) {
  // In order of increasing priority.
  const manifestPaths = getExistingPaths(
    [...libraryDirectories, path.join(androidDirectory, 'app')],
    ['src/main/AndroidManifest.xml', `src/${buildType}/AndroidManifest.xml`],
  );
  const elements = manifestPaths
    .map((manifestPath) => parseXml(readTextFile(manifestPath)))
    .flatMap((manifest) => [
      ...listElements(manifest, 'uses-permission'),
      ...listElements(manifest, 'uses-permission-sdk-23'),
    ]);

  const permissions = new Set(getMavenPermissions(libraryDirectories));
  for (const element of elements) {
    if (element.getAttribute('tools:node') === 'remove') {
      permissions.delete(element.getAttribute('android:name'));
    } else {
      permissions.add(element.getAttribute('android:name'));
    }
  }
  return [...permissions].sort();
}
