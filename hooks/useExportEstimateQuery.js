import { keepPreviousData } from '@tanstack/react-query';
import { estimateReportExport } from '../services/estimateReportExport';
import { useDataQuery } from './useDataQuery';

/** Returns the query for estimateReportExport of `report` with the exporters' `options`. */
export function useExportEstimateQuery({ id, photoSize }, options) {
  return useDataQuery(
    ['exportEstimate', id, photoSize, options],
    (runtime) => estimateReportExport(runtime, { reportId: id, options }),
    // An estimate from an earlier visit to the screen can be for other cards.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
