import { getActivity } from '../storage/activities';
import { useFormQuery } from './useDataQuery';

/** Returns the query for the activity `activityId`. Its `data` is null after a deletion. */
export function useActivityQuery(activityId) {
  return useFormQuery(['activity', activityId], ({ database }) =>
    getActivity(database, activityId),
  );
}
