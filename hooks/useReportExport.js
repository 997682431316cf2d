import { exportReport } from '../services/exportReport';
import { recordGeoExport } from '../services/recordGeoExport';
import { useExportJob } from './useExportJob';

/** Returns the export job for exportReport. Its `result` also has `hasGpsAdvisory`. */
export function useReportExport({ reportId, format, options }) {
  return useExportJob(async (runtime, { onProgress, signal }) => {
    const result = await exportReport(runtime, { reportId, format, options, onProgress, signal });
    // The files are complete, so a failure to count them must not fail the export.
    const hasGpsAdvisory = await recordGeoExport(runtime, result.files).catch(
      runtime.backgroundErrors.emit,
    );
    return { ...result, hasGpsAdvisory };
  });
}
