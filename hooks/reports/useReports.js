import { useNavigation } from '@react-navigation/native';
import { confirmDestructiveAction } from '../../services/dialogs';
import { saveReportFields } from '../../services/reports/saveReportFields';
import { deleteReport, getReport, listReportRows } from '../../storage/reports';
import { useAction } from '../ui/useAction';
import { useAutoSave } from '../ui/useAutoSave';
import { useDataQuery, useFormQuery } from '../ui/useDataQuery';

export function useReportRowsQuery() {
  return useDataQuery(['reportRows'], ({ database }) => listReportRows(database));
}

/**
 * Returns the `query` for `reportId`, the `report` with this screen's edits, and `changeReport` and
 * `errorMessage` from useAutoSave. `report` is null if it was deleted.
 */
export function useReportForm(reportId) {
  const query = useFormQuery(['report', reportId], ({ database }) => getReport(database, reportId));
  // Other screens reload when they regain focus, so a keystroke need not reload any query.
  const { edits, changeFields, errorMessage } = useAutoSave((runtime, fields) =>
    saveReportFields(runtime, reportId, fields),
  );
  const report = query.data && { ...query.data, ...edits };
  return { query, report, changeReport: changeFields, errorMessage };
}

/** Returns the action that asks the user, deletes `reportId` and closes the screen. */
export function useReportDeletion(reportId) {
  const navigation = useNavigation();
  const [confirmDeletion] = useAction(async (runtime) => {
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: 'Delete this report?',
      message: 'Its order, settings and summary are deleted. Its cards stay on this phone.',
    });
    if (isConfirmed) {
      await deleteReport(runtime.database, reportId);
      navigation.goBack();
    }
  });
  return confirmDeletion;
}
