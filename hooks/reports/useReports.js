import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getReport, listReportRows, updateReport } from '../../storage/reports';
import { useDataQuery, useFormQuery } from '../ui/useDataQuery';

export function useReportRowsQuery() {
  return useDataQuery(['reportRows'], ({ database }) => listReportRows(database));
}

/**
 * Returns the `query` for `reportId`, the `report` with this screen's edits, and
 * `changeReport(changes)`, which shows and saves an edit at once, and resolves to whether it was saved.
 * `report` is null if it was deleted.
 */
export function useReportForm(reportId) {
  const { database, backgroundErrors, dataChanges } = useRuntime();
  const query = useFormQuery(['report', reportId], () => getReport(database, reportId));
  const [editedFields, setEditedFields] = useState({});

  // Other screens reload when they regain focus, so a keystroke need not reload any query.
  async function changeReport(changes) {
    setEditedFields((previousFields) => ({ ...previousFields, ...changes }));
    try {
      await updateReport(database, reportId, changes);
      return true;
    } catch (error) {
      backgroundErrors.emit(error);
      setEditedFields({});
      dataChanges.emit();
      return false;
    }
  }

  return { query, report: query.data && { ...query.data, ...editedFields }, changeReport };
}
