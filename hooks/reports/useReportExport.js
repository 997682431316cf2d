import { keepPreviousData } from '@tanstack/react-query';
import { formatGpsCoverage } from '../../exporters/kmz/formatGpsCoverage';
import { estimateReportExport } from '../../services/reports/estimateReportExport';
import { exportReport } from '../../services/reports/exportReport';
import { loadReportDocument } from '../../services/reports/loadReportDocument';
import { recordGeoExport } from '../../services/reports/recordGeoExport';
import { EXPORT_FAILURE_MESSAGE, shareSingleFile } from '../../services/runExportJob';
import { usePendingPhotoConversion } from '../photos/usePhotos';
import { useDataQuery } from '../ui/useDataQuery';
import { useJob } from '../ui/useJob';

/** Returns the query for estimateReportExport of `report` with the exporters' `options`. */
export function useExportEstimateQuery({ id, photoSize }, options) {
  usePendingPhotoConversion();
  return useDataQuery(
    ['exportEstimate', id, photoSize, options],
    (runtime) => estimateReportExport(runtime, { reportId: id, options }),
    // An estimate from an earlier visit to the screen can be for other cards.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

/** Returns the query for the caption "x of y cards have GPS · n volumes" of `report`. */
export function useGpsCoverageQuery({ id, includeTimestamps }) {
  usePendingPhotoConversion();
  return useDataQuery(
    // Timestamps add bytes to each placemark, so they can change the volume count.
    ['gpsCoverage', id, includeTimestamps],
    async (runtime) => formatGpsCoverage(await loadReportDocument(runtime, id)),
    { placeholderData: keepPreviousData },
  );
}

/** Returns the export job for exportReport. Its `result` also has `hasGpsAdvisory`. */
export function useReportExport({ reportId, format, options }) {
  async function runExport(runtime, { onProgress, signal }) {
    const result = await exportReport(runtime, { reportId, format, options, onProgress, signal });
    // The files are complete, so a failure to count them must not fail the export.
    const hasGpsAdvisory = await recordGeoExport(runtime, result.files).catch(
      runtime.backgroundErrors.emit,
    );
    return shareSingleFile(runtime, { ...result, hasGpsAdvisory });
  }

  return useJob(runExport, { failureMessage: EXPORT_FAILURE_MESSAGE });
}
