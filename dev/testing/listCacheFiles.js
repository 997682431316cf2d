import { listFiles } from './listFiles';

export function listCacheFiles(fileSystem) {
  return listFiles(fileSystem, fileSystem.cacheDirectory);
}
