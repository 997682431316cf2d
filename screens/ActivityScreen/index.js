import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { useActivityQuery } from '../../hooks/activities/useActivities';
import { ActivityView } from './ActivityView';

/** Shows `route.params.activityId`. With `route.params.eventId`, that event's sheet starts open. */
export function ActivityScreen({ route }) {
  const { activityId, eventId } = route.params;
  const query = useActivityQuery(activityId);
  return (
    <QueryView query={query}>
      {(activity) =>
        activity ? (
          <ActivityView key={activityId} activity={activity} initialEventId={eventId} />
        ) : (
          <EmptyState icon="trash-outline" title="This activity was deleted" />
        )
      }
    </QueryView>
  );
}
