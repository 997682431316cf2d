import { UserError } from '../../utils/UserError';
import { FORMAT_NAME } from '../packets/dataFormat';
import { backupSchema } from '../packets/dataSchema';
import { decodeJson, validateData } from '../parseDataJson';

const BACKUP_FILE_KIND = {
  noun: 'backup',
  verb: 'restore',
  limits: { maxValueCount: 15_000_000, maxContainerCount: 2_000_000 },
  schema: backupSchema,
};

/**
 * Resolves to the validated content of the file `fileName` of a backup or of Export all data, or
 * rejects with a UserError.
 */
export async function parseBackupJson(bytes, fileName, signal) {
  const fileKind = { ...BACKUP_FILE_KIND, fileName };
  const json = await decodeJson(bytes, fileKind, signal);
  if (json?.format !== FORMAT_NAME) {
    throw new UserError('This file is not a Field Notes backup or export.');
  }
  if (mayBeRedacted(json)) {
    throw new UserError(
      'This is the export of one report, which can leave out times and positions. Choose a backup, or a file from Export all data.',
    );
  }
  return validateData(json, fileKind, signal);
}

/**
 * Returns whether `json` is a report export that can lack times or coordinates. Its cards would take
 * the ids of the complete ones, which a later restore would then skip.
 */
function mayBeRedacted({ exportedAt, settings, reports }) {
  return !settings && (exportedAt === null || reports?.[0]?.includeCoordinates !== undefined);
}
