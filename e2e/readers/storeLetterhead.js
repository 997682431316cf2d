import { writeCacheFile } from '../../dev/fakes/shared/writeCacheFile';
import { createTransparentPng } from '../../dev/testing/readPixels';
import { storeLogo } from '../../services/reports/logo';
import { getLetterhead, updateSettings } from '../../storage/settings';

/** Stores and returns a letterhead with a logo. */
export async function storeLetterhead(runtime) {
  const bytes = new Uint8Array(await createTransparentPng());
  await storeLogo(
    runtime,
    await writeCacheFile(runtime.fileSystem, { directoryName: 'logo', bytes }),
  );
  await updateSettings(runtime.database, {
    companyName: 'Озеро & <Lake> Surveys',
    companyDetails: '14 Mill Street\nMadison\n(608) 555-0142',
  });
  return getLetterhead(runtime.database);
}
