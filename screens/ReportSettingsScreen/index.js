import { ReportFormView } from '../../components/reports/ReportFormView';
import { TimestampsNotice } from '../../components/reports/TimestampsNotice';
import { FormScreen } from '../../components/ui/FormScreen';
import { ContentSettings } from './ContentSettings';
import { LayoutSettings } from './LayoutSettings';
import { MappingSettings } from './MappingSettings';
import { OpeningPageSettings } from './OpeningPageSettings';

/** Edits the settings of `route.params.reportId`. Each change is saved at once. */
export function ReportSettingsScreen({ route }) {
  return (
    <ReportFormView reportId={route.params.reportId}>
      {(form) => (
        <FormScreen
          errorMessage={form.errorMessage}
          footer={!form.report.includeTimestamps && <TimestampsNotice />}
        >
          <OpeningPageSettings {...form} />
          <LayoutSettings {...form} />
          <ContentSettings {...form} />
          <MappingSettings {...form} />
        </FormScreen>
      )}
    </ReportFormView>
  );
}
