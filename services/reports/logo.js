import { v4 as createUuid } from 'uuid';
import { getLogoDirectoryUri, getLogoUri, NO_LOGO } from '../../models/reports/letterhead';
import { updateSettings } from '../../storage/settings';
import { classifyWriteError } from '../../utils/diskSpace';
import { logError } from '../../utils/logError';
import { tryDeleteEntry } from '../../utils/tryDeleteEntry';
import { UserError } from '../../utils/UserError';
import { trackPrompt } from '../dialogs';

// Lettering and flat colors show JPEG artifacts at the quality that suits photos.
const LOGO_RENDITION = { maxEdgePx: 1000, quality: 0.95 };

/** Opens the photo library, and stores the picked image as the logo. */
export async function pickLogo(runtime) {
  const [image] = await trackPrompt(runtime, runtime.imagePicker.pickPhotos(1));
  if (!image) {
    return;
  }
  try {
    await storeLogo(runtime, image.uri);
  } finally {
    await tryDeleteEntry(runtime.fileSystem, image.uri);
  }
}

/** Makes a copy of the image at `sourceUri` the logo. After a failure the previous logo remains. */
export async function storeLogo({ database, fileSystem, imageProcessor }, sourceUri) {
  const logoId = createUuid();
  const outputUri = getLogoUri(fileSystem, logoId);
  try {
    await fileSystem.createDirectory(getLogoDirectoryUri(fileSystem));
    const size = await imageProcessor.writeJpeg({ sourceUri, outputUri, ...LOGO_RENDITION });
    await updateSettings(database, { logoId, logoWidth: size.width, logoHeight: size.height });
  } catch (error) {
    const classifiedError = classifyLogoError(fileSystem, error);
    await tryDeleteEntry(fileSystem, outputUri);
    throw classifiedError;
  }
  await deleteOtherLogoFiles(fileSystem, logoId).catch(logError);
}

export async function removeLogo({ database, fileSystem }) {
  await updateSettings(database, NO_LOGO);
  await fileSystem.deleteEntry(getLogoDirectoryUri(fileSystem)).catch(logError);
}

function classifyLogoError(fileSystem, error) {
  return error.name === 'ImageDecodeError'
    ? new UserError('That picture can’t be read. Choose a PNG or JPEG.', { cause: error })
    : classifyWriteError(fileSystem, error);
}

/** Deletes the previous logo, and any file that an interrupted storeLogo left. */
async function deleteOtherLogoFiles(fileSystem, logoId) {
  for (const uri of await fileSystem.listDirectory(getLogoDirectoryUri(fileSystem))) {
    if (uri !== getLogoUri(fileSystem, logoId)) {
      await fileSystem.deleteEntry(uri);
    }
  }
}
