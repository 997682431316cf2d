import { keepPreviousData } from '@tanstack/react-query';
import { formatGpsCoverage } from '../exporters/kmz/formatGpsCoverage';
import { loadReportDocument } from '../services/loadReportDocument';
import { useDataQuery } from './useDataQuery';

/** Returns the query for the caption "x of y cards have GPS · n volumes" of `report`. */
export function useGpsCoverageQuery({ id, includeTimestamps }) {
  return useDataQuery(
    // Timestamps add bytes to each placemark, so they can change the volume count.
    ['gpsCoverage', id, includeTimestamps],
    async (runtime) => formatGpsCoverage(await loadReportDocument(runtime, id)),
    { placeholderData: keepPreviousData },
  );
}
