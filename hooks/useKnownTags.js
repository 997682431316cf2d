import { listTags } from '../storage/tags';
import { useDataQuery } from './useDataQuery';

/** Returns every tag in use, most frequent first. */
export function useKnownTags() {
  return useDataQuery(['tags'], ({ database }) => listTags(database)).data ?? [];
}
