import { updateReport } from '../../storage/reports';
import { updateSettings } from '../../storage/settings';

/** Saves the user's edit of `fields` of `reportId`. A chosen layout becomes that of new reports. */
export function saveReportFields({ database }, reportId, fields) {
  return database.runTransaction(async (transaction) => {
    await updateReport(transaction, reportId, fields);
    if (fields.layout) {
      await updateSettings(transaction, { defaultLayout: fields.layout });
    }
  });
}
