import { ReportTextField } from '../../components/reports/ReportTextField';
import { LetterheadRow } from './LetterheadRow';

export function OpeningPageSettings({ report, changeReport }) {
  return (
    <>
      <LetterheadRow />
      <ReportTextField
        title="Prepared by"
        placeholder="Your name"
        autoCapitalize="words"
        value={report.preparedBy}
        onSave={(preparedBy) => changeReport({ preparedBy })}
      />
      <ReportTextField
        title="Prepared for"
        placeholder="Who receives the report"
        autoCapitalize="words"
        value={report.preparedFor}
        onSave={(preparedFor) => changeReport({ preparedFor })}
      />
      <ReportTextField
        title="Job reference"
        placeholder="Job, order or project number"
        autoCapitalize="characters"
        autoCorrect={false}
        value={report.jobReference}
        onSave={(jobReference) => changeReport({ jobReference })}
      />
    </>
  );
}
