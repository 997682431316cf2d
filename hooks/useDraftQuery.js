import { getDraft } from '../storage/draft';
import { applyInheritedLocations } from '../storage/inheritedLocations';
import { useFormQuery } from './useDataQuery';

/** Returns the query for the draft, with GPS inheritance applied as in the Timeline and exports. */
export function useDraftQuery(cardId) {
  return useFormQuery(['draft', cardId], async ({ database }) => {
    const draft = await getDraft(database);
    if (!draft) {
      return null;
    }
    const [resolvedDraft] = await applyInheritedLocations(database, [draft]);
    return { ...resolvedDraft, hasStoredLocation: draft.gpsSource !== 'none' };
  });
}
