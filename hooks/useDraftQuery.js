import { useQueryClient } from '@tanstack/react-query';
import { getDraft } from '../storage/draft';
import { applyInheritedLocations } from '../storage/inheritedLocations';
import { useFormQuery } from './useDataQuery';

/** Returns the query for the draft, with GPS inheritance applied as in the Timeline and exports. */
export function useDraftQuery(cardId) {
  const queryClient = useQueryClient();
  const queryKey = ['draft', cardId];
  return useFormQuery(queryKey, async ({ database }) => {
    const draft = await getDraft(database);
    if (!draft) {
      // The draft is deleted before the editor closes, and the closing screen must not be blank.
      return queryClient.getQueryData(queryKey) ?? null;
    }
    const [resolvedDraft] = await applyInheritedLocations(database, [draft]);
    return { ...resolvedDraft, hasStoredLocation: draft.gpsSource !== 'none' };
  });
}
