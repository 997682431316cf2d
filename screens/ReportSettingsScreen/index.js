import { ReportFormView } from '../../components/reports/ReportFormView';
import { FormScreen } from '../../components/ui/FormScreen';
import { ContentSettings } from './ContentSettings';
import { LayoutSettings } from './LayoutSettings';
import { MappingSettings } from './MappingSettings';
import { NameSettings } from './NameSettings';

/** Edits the settings of `route.params.reportId`. Each change is saved at once. */
export function ReportSettingsScreen({ route }) {
  return (
    <ReportFormView reportId={route.params.reportId}>
      {(form) => (
        <FormScreen errorMessage={form.errorMessage}>
          <NameSettings {...form} />
          <ContentSettings {...form} />
          <LayoutSettings {...form} />
          <MappingSettings {...form} />
        </FormScreen>
      )}
    </ReportFormView>
  );
}
