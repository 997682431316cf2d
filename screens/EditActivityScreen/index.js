import { ActivityQueryView } from '../../components/activities/ActivityQueryView';
import { EditActivityForm } from './EditActivityForm';

/** Edits the title, group and subgroup of `route.params.activityId`. */
export function EditActivityScreen({ route }) {
  return (
    <ActivityQueryView activityId={route.params.activityId}>
      {(activity) => <EditActivityForm activity={activity} />}
    </ActivityQueryView>
  );
}
