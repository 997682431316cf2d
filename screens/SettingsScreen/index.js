import { FormScreen } from '../../components/ui/FormScreen';
import { QueryView } from '../../components/ui/QueryView';
import { useSettingsQuery } from '../../hooks/settings/useSettings';
import { BackupSection } from './BackupSection';
import { DataSection } from './DataSection';
import { GpsSection } from './GpsSection';
import { TerminologySection } from './TerminologySection';

export function SettingsScreen() {
  const query = useSettingsQuery();
  return (
    <QueryView query={query}>
      {(settings) => (
        <FormScreen>
          <TerminologySection />
          <GpsSection settings={settings} />
          <BackupSection />
          <DataSection />
        </FormScreen>
      )}
    </QueryView>
  );
}
