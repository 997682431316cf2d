import { convertPendingPhotos } from '../../services/photos/convertPendingPhotos';
import { EXPORT_FAILURE_MESSAGE, shareSingleFile } from '../../services/runExportJob';
import { getChangeCount } from '../../storage/changeCount';
import { getLabels } from '../../storage/settings';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { useDataQuery } from './useDataQuery';
import { useJob } from './useJob';

/**
 * Returns the job for `exportFiles(runtime, { ...options, onProgress, signal })`, an export of all
 * stored data that writes no row. Once a row, a label or `options` differs from the start of the
 * export, `result` is null and `isOutdated` is true.
 */
export function useDataExportJob(exportFiles, options) {
  const { data: revision } = useDataQuery(['dataRevision'], getRevision);

  async function runExport(runtime, { onProgress, signal }) {
    // A conversion writes rows, which would outdate the result.
    await rejectOnAbort(convertPendingPhotos(runtime), signal);
    const input = { ...(await getRevision(runtime)), options };
    const result = await exportFiles(runtime, { ...options, onProgress, signal });
    return shareSingleFile(runtime, { ...result, input });
  }

  const job = useJob(runExport, { failureMessage: EXPORT_FAILURE_MESSAGE });
  const input = job.result?.input;
  const isOutdated = Boolean(input) && hasChanged(input, { ...input, ...revision, options });
  return { ...job, result: isOutdated ? null : job.result, isOutdated };
}

async function getRevision({ database, keyValueStore }) {
  return { changeCount: await getChangeCount(database), labels: await getLabels(keyValueStore) };
}

function hasChanged(input, currentInput) {
  const serializeSettings = ({ labels, options }) => JSON.stringify([labels, options]);
  return (
    currentInput.changeCount > input.changeCount ||
    serializeSettings(currentInput) !== serializeSettings(input)
  );
}
