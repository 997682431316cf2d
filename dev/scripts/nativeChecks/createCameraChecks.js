import assert from 'node:assert/strict';
import { readTextFile } from './readTextFile';
import { listSourceBuiltModules } from './runPackageScript';

const SCANNER_ARTIFACT_PATTERN = /mlkit|play-services/;

/** The permission lists of the Android and iOS checks exclude the microphone. */
export function createCameraChecks(projectDirectory) {
  return {
    'Android: expo-camera is compiled from source, since its prebuilt library links ML Kit'() {
      assert.ok(listSourceBuiltModules(projectDirectory).includes('expo-camera'));
    },
    'Android: expo-camera links ML Kit and the scanners only through two Gradle properties'() {
      const lines = readTextFile(projectDirectory, 'node_modules/expo-camera/android/build.gradle')
        .split('\n')
        .filter((line) => SCANNER_ARTIFACT_PATTERN.test(line));
      assert.notEqual(lines.length, 0);
      for (const line of lines) {
        assert.match(line, /add\((barcode|documentScanner)DependencyConfiguration,/);
      }
    },
    'Android: both scanner properties are off'() {
      const properties = readTextFile(projectDirectory, 'android/gradle.properties');
      assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
      assert.match(properties, /^expo\.camera\.document-scanner-enabled=false$/m);
    },
    'Android: Google Play services download no scanner module'() {
      assert.match(
        readTextFile(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
        /"com\.google\.mlkit\.vision\.DEPENDENCIES" tools:node="remove"/,
      );
    },
    'iOS: the barcode scanner is off'() {
      const properties = JSON.parse(readTextFile(projectDirectory, 'ios/Podfile.properties.json'));
      assert.equal(properties['expo.camera.barcode-scanner-enabled'], 'false');
    },
  };
}
