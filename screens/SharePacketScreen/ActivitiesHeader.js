import { Text, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { sharedStyles, typography } from '../../theme';

/** The heading of `activities`, with the button that selects or deselects all of their ids. */
export function ActivitiesHeader({ activities, selection, disabled }) {
  const ids = activities.map((activity) => activity.id);
  const isAllSelected = ids.every(selection.isItemSelected);
  return (
    <View>
      <View style={sharedStyles.row}>
        <Text style={[typography.label, sharedStyles.fill]}>Include activities</Text>
        <Button
          title={isAllSelected ? 'Deselect all' : 'Select all'}
          variant="text"
          isDestructive={isAllSelected}
          disabled={disabled}
          onPress={() => selection.setItemsSelected(ids, !isAllSelected)}
        />
      </View>
      <Text style={typography.caption}>
        A running activity keeps running on your colleague’s phone, and on yours.
      </Text>
    </View>
  );
}
