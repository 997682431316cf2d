import { DEFAULT_LABELS, getLabels } from '../storage/labelStore';
import { useDataQuery } from './useDataQuery';

/** Returns `{ group, subgroup }`, the user's words for the two levels. */
export function useLabels() {
  const query = useDataQuery(['labels'], ({ keyValueStore }) => getLabels(keyValueStore));
  return query.data ?? DEFAULT_LABELS;
}
