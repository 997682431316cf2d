import { ReportTextField } from '../../components/reports/ReportTextField';
import { proposeTitle } from '../../models/reports/reportItems';
import { typography } from '../../theme';

/** The title of `report`. It follows the groups of `items` until the user writes another. */
export function TitleField({ report, items, changeReport }) {
  const proposedTitle = proposeTitle(items.map((item) => item.groupName));
  return (
    <ReportTextField
      title="Title"
      label="Report title"
      value={report.isTitleProposed ? proposedTitle : report.title}
      isRequired
      inputStyle={typography.title}
      onSave={(title) => changeReport({ title, isTitleProposed: title === proposedTitle })}
    />
  );
}
