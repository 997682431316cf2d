import { useActivityQuery } from '../../hooks/activities/useActivities';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';

/** Renders `children(activity)` for `activityId`, or its loading, error or deleted state. */
export function ActivityQueryView({ activityId, children }) {
  const query = useActivityQuery(activityId);
  return (
    <QueryView query={query}>
      {(activity) =>
        activity ? (
          children(activity)
        ) : (
          <EmptyState icon="trash-outline" title="This activity was deleted" />
        )
      }
    </QueryView>
  );
}
