import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useActivityList } from '../../hooks/activities/useActivities';
import { ActivityList } from './ActivityList';

export function ActivitiesScreen({ navigation }) {
  const { query, loadNextPage } = useActivityList();
  const openForm = () => navigation.navigate('NewActivity');
  const openActivity = (activityId) => navigation.navigate('Activity', { activityId });
  return (
    <Screen footer={<Button title="New activity" icon="add" onPress={openForm} />}>
      <QueryView query={query}>
        {(activities) => (
          <ActivityList activities={activities} onOpen={openActivity} onEndReached={loadNextPage} />
        )}
      </QueryView>
    </Screen>
  );
}
