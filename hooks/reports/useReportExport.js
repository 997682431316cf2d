import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { formatGpsCoverage } from '../../exporters/kmz/formatGpsCoverage';
import { estimateReportExport } from '../../services/reports/estimateReportExport';
import { serializeFormatOptions, serializeReportSource } from '../../services/reports/exportInputs';
import { exportReport } from '../../services/reports/exportReport';
import { getExportWarnings } from '../../services/reports/getExportWarnings';
import { loadExportDocuments, loadReportSource } from '../../services/reports/loadReportDocument';
import { recordExport } from '../../services/reports/recordExport';
import { EXPORT_FAILURE_MESSAGE, shareSingleFile } from '../../services/runExportJob';
import { usePendingPhotoConversion, useReportPhotoPreparation } from '../photos/usePhotos';
import { useDataQuery } from '../ui/useDataQuery';
import { useJob } from '../ui/useJob';

/** Returns the query for estimateReportExport of `report` with the exporters' `options`. */
export function useExportEstimateQuery({ id, photoSize }, options) {
  useReportPhotoPreparation(id);
  return useDataQuery(
    ['exportEstimate', id, photoSize, options],
    (runtime) => estimateReportExport(runtime, { reportId: id, options }),
    // An estimate from an earlier visit to the screen can be for other cards.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

/** Returns the query for getExportWarnings. */
export function useExportWarningsQuery(reportId) {
  return useDataQuery(
    ['exportWarnings', reportId],
    (runtime) => getExportWarnings(runtime, reportId),
    { gcTime: 0 },
  );
}

/** Returns the query for the caption "x of y cards have GPS · n volumes" of `report`. */
export function useGpsCoverageQuery({ id, includeTimestamps }) {
  usePendingPhotoConversion();
  return useDataQuery(
    // Timestamps add bytes to each placemark, so they can change the volume count.
    ['gpsCoverage', id, includeTimestamps],
    async (runtime) => formatGpsCoverage((await loadExportDocuments(runtime, id)).geoDocument),
    { placeholderData: keepPreviousData },
  );
}

/**
 * Returns the export job for exportReport, whose `result` also has `hasGpsAdvisory`. Its `files` are
 * the latest files of each format, newest first, if they match the report and the chosen options.
 */
export function useReportExport({ report: { id: reportId, photoSize }, format, options }) {
  const [exportedFiles, setExportedFiles] = useState([]);
  const sourceQuery = useDataQuery(
    ['reportSource', reportId],
    async (runtime) => serializeReportSource(await loadReportSource(runtime, reportId)),
    { enabled: exportedFiles.length > 0, gcTime: 0 },
  );
  const getOptionsKey = (file) => serializeFormatOptions(file.format, { photoSize, options });
  const isCurrent = (file) =>
    file.optionsKey === getOptionsKey(file) &&
    (sourceQuery.data === undefined || file.sourceKey === sourceQuery.data);

  function addFiles({ files, source }) {
    const sourceKey = serializeReportSource(source);
    setExportedFiles((previousFiles) => [
      ...files.map((file) => ({ ...file, sourceKey, optionsKey: getOptionsKey(file) })),
      ...previousFiles.filter((file) => !hasFormat(files, file.format)),
    ]);
  }

  async function runExport(runtime, { onProgress, signal }) {
    const result = await exportReport(runtime, { reportId, format, options, onProgress, signal });
    // The files are complete, so a failure to record the export must not fail it.
    const hasGpsAdvisory = await recordExport(runtime, reportId, result.files).catch(
      runtime.backgroundErrors.emit,
    );
    addFiles(result);
    return shareSingleFile(runtime, { ...result, hasGpsAdvisory });
  }

  const job = useJob(runExport, { failureMessage: EXPORT_FAILURE_MESSAGE });
  const files = exportedFiles.filter(isCurrent);
  return { ...job, files, hasCurrentFile: hasFormat(files, format) };
}

function hasFormat(files, format) {
  return files.some((file) => file.format === format);
}
