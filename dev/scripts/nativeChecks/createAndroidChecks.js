import assert from 'node:assert/strict';
import path from 'node:path';
import appConfig from '../../../app.config';
import { PACKET_FILE_TYPE } from '../../../exporters/packet/packetFormat';
import { listAttributeValues, listElements, parseXml } from '../../testing/parseXml';
import { getAndroidPermissions, getLibraryDirectories } from './getAndroidPermissions';
import { readTextFile } from './readTextFile';

// docs/phone-checklist.md states what needs each one.
const RELEASE_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

export function createAndroidChecks(projectDirectory) {
  const androidDirectory = path.join(projectDirectory, 'android');
  const mainDirectory = path.join(androidDirectory, 'app/src/main');
  const sourceDirectory = path.join(mainDirectory, 'java', ...appConfig.android.package.split('.'));
  const libraryDirectories = getLibraryDirectories(androidDirectory);
  const manifest = parseXml(readTextFile(mainDirectory, 'AndroidManifest.xml'));

  function getPermissions(buildType) {
    return getAndroidPermissions({ androidDirectory, libraryDirectories, buildType });
  }

  function findViewFilter(scheme) {
    const [application] = listElements(manifest, 'application');
    return listElements(application, 'intent-filter').find(
      (filter) =>
        listAttributeValues(filter, 'action', 'android:name').includes(
          'android.intent.action.VIEW',
        ) && listAttributeValues(filter, 'data', 'android:scheme').includes(scheme),
    );
  }

  function isLinked(packageName) {
    return libraryDirectories.some((directory) =>
      directory.endsWith(path.join('node_modules', packageName, 'android')),
    );
  }

  return {
    'Android: a release build has only the allowed permissions, without INTERNET'() {
      assert.deepEqual(getPermissions('release'), RELEASE_PERMISSIONS);
    },
    'Android: a debug build has INTERNET, for Metro'() {
      assert.ok(getPermissions('debug').includes('android.permission.INTERNET'));
    },
    'Android: backups are off'() {
      assert.deepEqual(listAttributeValues(manifest, 'application', 'android:allowBackup'), [
        'false',
      ]);
    },
    'Android: app:// URLs open the app'() {
      assert.ok(findViewFilter('app'));
    },
    'Android: the widget’s URLs open the app'() {
      assert.ok(findViewFilter('fieldnotescapture'));
    },
    'Android: packets open the app'() {
      assert.deepEqual(listAttributeValues(findViewFilter('content'), 'data', 'android:mimeType'), [
        PACKET_FILE_TYPE.mimeType,
        'application/octet-stream',
        'application/zip',
      ]);
    },
    'Android: a restored activity drops its URL before React Native reads it'() {
      const source = readTextFile(sourceDirectory, 'MainActivity.kt');
      assert.match(source, /intent\.data = null.*super\.onCreate/s);
    },
    'Android: the widget has a receiver and a provider class'() {
      assert.deepEqual(listAttributeValues(manifest, 'receiver', 'android:name'), [
        '.widget.CaptureWidget',
      ]);
      assert.match(readTextFile(sourceDirectory, 'widget/CaptureWidget.java'), /RNWidgetProvider/);
    },
    'Android: the theme is light'() {
      const styles = readTextFile(mainDirectory, 'res/values/styles.xml');
      assert.match(styles, /name="AppTheme" parent="Theme\.AppCompat\.Light\./);
    },
    'Android: neither the update service nor the iOS widget libraries are linked'() {
      const packageNames = ['expo-sqlite', 'expo-updates', 'expo-widgets', '@expo/ui'];
      assert.deepEqual(packageNames.filter(isLinked), ['expo-sqlite']);
    },
  };
}
