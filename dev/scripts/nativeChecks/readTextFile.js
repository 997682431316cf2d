import fs from 'node:fs';
import path from 'node:path';

export function readTextFile(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}
