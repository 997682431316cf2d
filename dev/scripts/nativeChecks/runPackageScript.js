import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

/** Runs `node_modules/<scriptPath>` of `projectDirectory` offline, and returns its output. */
export function runPackageScript(projectDirectory, scriptPath, args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(projectDirectory, 'node_modules', scriptPath), ...args],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0) {
    throw new Error(`${scriptPath} ${args.join(' ')} failed: status=${status}\n${stdout}${stderr}`);
  }
  return stdout;
}

/** Returns the Expo modules that the Android build compiles instead of using their prebuilt library. */
export function listSourceBuiltModules(projectDirectory) {
  const args = ['resolve', '--platform', 'android', '--json'];
  return JSON.parse(runPackageScript(projectDirectory, 'expo/bin/autolinking', args)).configuration
    .buildFromSource;
}
