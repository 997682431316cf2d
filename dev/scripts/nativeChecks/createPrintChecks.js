import assert from 'node:assert/strict';
import { readTextFile } from './readTextFile';
import { listSourceBuiltModules } from './runPackageScript';

const MODULE_PATH =
  'node_modules/expo-print/android/src/main/java/expo/modules/print/PrintModule.kt';

export function createPrintChecks(projectDirectory) {
  return {
    'Android: expo-print references a render task until it ends'() {
      const source = readTextFile(projectDirectory, MODULE_PATH);
      assert.match(source, /runningRenderTasks\.add\(renderTask\)/);
      assert.match(source, /invokeOnCompletion \{ runningRenderTasks\.remove\(renderTask\) \}/);
    },
    'Android: expo-print is compiled from its patched source'() {
      assert.ok(listSourceBuiltModules(projectDirectory).includes('expo-print'));
    },
  };
}
