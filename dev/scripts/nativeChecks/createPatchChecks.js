import assert from 'node:assert/strict';
import { readTextFile } from './readTextFile';
import { listSourceBuiltModules } from './runPackageScript';

export function createPatchChecks(projectDirectory) {
  const readKotlinFile = (packageName, relativePath) =>
    readTextFile(
      projectDirectory,
      `node_modules/${packageName}/android/src/main/java/expo/modules/${relativePath}`,
    );

  return {
    'Android: expo-print references a render task until it ends'() {
      const source = readKotlinFile('expo-print', 'print/PrintModule.kt');
      assert.match(source, /runningRenderTasks\.add\(renderTask\)/);
      assert.match(source, /invokeOnCompletion \{ runningRenderTasks\.remove\(renderTask\) \}/);
    },
    'Android: expo-image-picker opens again after its activity was destroyed'() {
      const source = readKotlinFile('expo-image-picker', 'imagepicker/ImagePickerModule.kt');
      assert.match(source, /OnActivityDestroys \{\s+isPickerOpen = false/);
    },
    'Android: the patched modules are compiled from source'() {
      const moduleNames = listSourceBuiltModules(projectDirectory);
      assert.ok(moduleNames.includes('expo-print'));
      assert.ok(moduleNames.includes('expo-image-picker'));
    },
  };
}
