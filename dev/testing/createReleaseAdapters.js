import fs from 'node:fs';
import path from 'node:path';
import { getPhotoRootUri } from '../../models/photos/photo';
import { getLogoDirectoryUri } from '../../models/reports/letterhead';
import { createNodeAdapters } from '../fakes/createNodeAdapters';

/** Returns Node fakes that hold the unmigrated database and the images of release `version`. */
export async function createReleaseAdapters(version) {
  const getFixturePath = (name) => path.join(__dirname, 'releases', version, name);
  const databaseBytes = fs.readFileSync(getFixturePath('field-notes.db'));
  const adapters = await createNodeAdapters({ databaseBytes });
  const photoRootUrl = new URL(getPhotoRootUri(adapters.fileSystem));
  fs.cpSync(getFixturePath('photos'), photoRootUrl, { recursive: true });
  if (fs.existsSync(getFixturePath('letterhead'))) {
    const logoDirectoryUrl = new URL(getLogoDirectoryUri(adapters.fileSystem));
    fs.cpSync(getFixturePath('letterhead'), logoDirectoryUrl, { recursive: true });
  }
  return adapters;
}
