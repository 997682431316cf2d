import { QueryView } from '../../components/ui/QueryView';
import { useSettingsQuery } from '../../hooks/settings/useSettings';
import { QuickCamera } from './QuickCamera';

export function QuickCameraScreen() {
  const query = useSettingsQuery();
  return <QueryView query={query}>{(settings) => <QuickCamera settings={settings} />}</QueryView>;
}
