import assert from 'node:assert/strict';
import { readTextFile } from './readTextFile';
import { runPackageScript } from './runPackageScript';

const AUTOLINKING_SCRIPT_PATH = 'expo-modules-autolinking/bin/expo-modules-autolinking.js';

export function createPrintChecks(projectDirectory) {
  const args = ['resolve', '--platform', 'android', '--json'];
  const { configuration, modules } = JSON.parse(
    runPackageScript(projectDirectory, AUTOLINKING_SCRIPT_PATH, args),
  );
  const [{ sourceDir }] = modules.find(({ packageName }) => packageName === 'expo-print').projects;

  return {
    'Android: expo-print references a render task until it ends'() {
      const source = readTextFile(sourceDir, 'src/main/java/expo/modules/print/PrintModule.kt');
      assert.match(source, /runningRenderTasks\.add\(renderTask\)/);
      assert.match(source, /invokeOnCompletion \{ runningRenderTasks\.remove\(renderTask\) \}/);
    },
    'Android: expo-print is compiled from its patched source'() {
      assert.ok(configuration.buildFromSource.includes('expo-print'));
    },
  };
}
