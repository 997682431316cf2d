import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useAction } from '../../hooks/ui/useAction';
import { deleteActivities } from '../../services/activities/deleteActivities';
import { confirmDestructiveAction } from '../../services/dialogs';
import { sharedStyles } from '../../theme';

export function ActivityFooter({ activityId }) {
  const navigation = useNavigation();

  const [deleteActivity] = useAction(async (runtime) => {
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: 'Delete this activity?',
      message: 'Its events, notes and photos are removed from this phone and from your reports.',
    });
    if (isConfirmed) {
      await deleteActivities(runtime, [activityId]);
      navigation.goBack();
    }
  });

  return (
    <View style={sharedStyles.row}>
      <Button
        title="Delete"
        label="Delete activity"
        icon="trash-outline"
        variant="danger"
        onPress={deleteActivity}
      />
      <Button
        title="Share packet"
        icon="share-outline"
        variant="secondary"
        style={sharedStyles.fill}
        onPress={() =>
          navigation.navigate('SharePacket', { cardIds: [], activityIds: [activityId] })
        }
      />
    </View>
  );
}
