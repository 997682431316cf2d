import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { readTextFile } from './readTextFile';
import { REPOSITORY_DIRECTORY, runPackageScript } from './runPackageScript';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e)\/|\/__tests__\/|\/node_modules\/(@sqlite\.org|react-native-web|sharp)\//;

function createPlatformChecks(platformName, bundlePath) {
  const { sources } = JSON.parse(readTextFile(`${bundlePath}.map`));
  return {
    [`${platformName}: the app compiles to Hermes bytecode`]() {
      assert.equal(fs.readFileSync(bundlePath).toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    },
    [`${platformName}: the bundle has the app and the device adapters`]() {
      assert.ok(sources.includes('/App.js'));
      assert.ok(sources.includes('/adapters/index.js'));
    },
    [`${platformName}: the bundle has nothing from dev/ or the tests`]() {
      const developmentSources = sources.filter((source) =>
        DEVELOPMENT_SOURCE_PATTERN.test(source),
      );
      assert.deepEqual(developmentSources, []);
    },
  };
}

export function createBundleChecks(projectDirectory) {
  const outputDirectory = path.join(projectDirectory, 'dist');
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  runPackageScript(REPOSITORY_DIRECTORY, 'expo/bin/cli', args);
  const { fileMetadata } = JSON.parse(readTextFile(outputDirectory, 'metadata.json'));
  return {
    ...createPlatformChecks('Android', path.join(outputDirectory, fileMetadata.android.bundle)),
    ...createPlatformChecks('iOS', path.join(outputDirectory, fileMetadata.ios.bundle)),
  };
}
