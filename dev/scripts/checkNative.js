// Builds what needs neither Xcode nor the Android SDK, in a temporary directory, and checks it.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createAndroidChecks } from './nativeChecks/createAndroidChecks';
import { createBundleChecks } from './nativeChecks/createBundleChecks';
import { createCameraChecks } from './nativeChecks/createCameraChecks';
import { createIosChecks } from './nativeChecks/createIosChecks';
import { createIosWidgetChecks } from './nativeChecks/createIosWidgetChecks';
import { createPatchChecks } from './nativeChecks/createPatchChecks';
import { prebuildProjectCopy } from './nativeChecks/prebuildProjectCopy';

// Each factory returns an object that maps a check's name to a function that throws on failure.
const CHECK_FACTORIES = [
  createAndroidChecks,
  createCameraChecks,
  createIosChecks,
  createIosWidgetChecks,
  createPatchChecks,
  createBundleChecks,
];

function runChecks(checksByName) {
  for (const [name, runCheck] of Object.entries(checksByName)) {
    try {
      runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n${error.message}`);
      process.exitCode = 1;
    }
  }
}

function checkNativeBuild() {
  const projectDirectory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'check-native-')));
  try {
    prebuildProjectCopy(projectDirectory);
    for (const createChecks of CHECK_FACTORIES) {
      runChecks(createChecks(projectDirectory));
    }
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}

checkNativeBuild();
