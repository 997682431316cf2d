import { listReportRows } from '../storage/reports';
import { useDataQuery } from './useDataQuery';

export function useReportRowsQuery() {
  return useDataQuery(['reportRows'], ({ database }) => listReportRows(database));
}
