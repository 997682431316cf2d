import { initialSchema } from './001-initial-schema';
import { captureAndReportFields } from './002-capture-and-report-fields';
import { captionSearch } from './003-caption-search';
import { reportState } from './004-report-state';
import { mergeEquivalentNames } from './005-merge-equivalent-names';
import { clearedLocation } from './006-cleared-location';
import { photoEdits } from './007-photo-edits';
import { backupState } from './008-backup-state';
import { itemVersions } from './009-item-versions';

/**
 * The migration at index N takes `user_version` from N to N + 1. It is a SQL script, or an async
 * function of the transaction. Never edit one that has landed.
 */
export const MIGRATIONS = [
  initialSchema,
  captureAndReportFields,
  captionSearch,
  reportState,
  mergeEquivalentNames,
  clearedLocation,
  photoEdits,
  backupState,
  itemVersions,
];
