import fs from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runPackageScript } from './runPackageScript';

const COPIED_PATHS = [
  'app.config.js',
  'assets',
  'babel.config.js',
  'package.json',
  'plugins',
  'widgets',
  // Its build scripts write inside the package.
  'node_modules/expo-widgets',
];

/** Generates ios/ and android/ in `projectDirectory`, so that the repository is not modified. */
export function prebuildProjectCopy(projectDirectory) {
  const packagePaths = fs
    .readdirSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'))
    .filter((name) => !name.startsWith('.'))
    .map((name) => `node_modules/${name}`);

  for (const relativePath of new Set([...COPIED_PATHS, ...packagePaths])) {
    const sourcePath = path.join(REPOSITORY_DIRECTORY, relativePath);
    const destinationPath = path.join(projectDirectory, relativePath);
    if (COPIED_PATHS.includes(relativePath)) {
      fs.cpSync(sourcePath, destinationPath, { recursive: true });
    } else {
      fs.symlinkSync(sourcePath, destinationPath, 'junction');
    }
  }
  runPackageScript(projectDirectory, 'expo/bin/cli', ['prebuild', '--no-install']);
}
