import { FormScreen } from '../../components/FormScreen';
import { QueryView } from '../../components/QueryView';
import { useSettingsQuery } from '../../hooks/useSettingsQuery';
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
          <DataSection />
        </FormScreen>
      )}
    </QueryView>
  );
}
