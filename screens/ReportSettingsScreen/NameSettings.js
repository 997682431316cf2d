import { ReportTextField } from '../../components/reports/ReportTextField';

export function NameSettings({ report, changeReport }) {
  return (
    <>
      <ReportTextField
        title="Prepared by"
        placeholder="Your name or company"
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
    </>
  );
}
