import { QueryView } from '../../components/ui/QueryView';
import { useDefaultSiteQuery } from '../../hooks/activities/useActivityForms';
import { NewActivityForm } from './NewActivityForm';

export function NewActivityScreen() {
  const query = useDefaultSiteQuery();
  return <QueryView query={query}>{(site) => <NewActivityForm site={site} />}</QueryView>;
}
