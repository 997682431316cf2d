import { ActivityQueryView } from '../../components/activities/ActivityQueryView';
import { ActivityView } from './ActivityView';

/** Shows `route.params.activityId`. With `route.params.eventId`, that event's sheet starts open. */
export function ActivityScreen({ route }) {
  const { activityId, eventId } = route.params;
  return (
    <ActivityQueryView activityId={activityId}>
      {(activity) => <ActivityView key={activityId} activity={activity} initialEventId={eventId} />}
    </ActivityQueryView>
  );
}
