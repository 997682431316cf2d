import { DEFAULT_LABELS } from '../../models/names';
import { getLabels, getSettings } from '../../storage/settings';
import { useDataQuery } from '../ui/useDataQuery';

export function useSettingsQuery() {
  return useDataQuery(['settings'], ({ database }) => getSettings(database));
}

/** Returns `{ group, subgroup }`, the user's words for the two levels. */
export function useLabels() {
  const query = useDataQuery(['labels'], ({ keyValueStore }) => getLabels(keyValueStore));
  return query.data ?? DEFAULT_LABELS;
}
