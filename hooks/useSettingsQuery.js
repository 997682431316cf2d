import { getSettings } from '../storage/settings';
import { useDataQuery } from './useDataQuery';

export function useSettingsQuery() {
  return useDataQuery(['settings'], ({ database }) => getSettings(database));
}
