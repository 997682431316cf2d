import { getActivities, listActivityIds } from '../storage/activities';
import { useFormQuery } from './useDataQuery';

/** Returns the query for the activities that a packet can hold: all of them, newest first. */
export function usePacketActivitiesQuery() {
  return useFormQuery(['packetActivities'], async ({ database }) =>
    getActivities(database, await listActivityIds(database)),
  );
}
