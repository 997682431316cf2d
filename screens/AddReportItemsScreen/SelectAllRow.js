import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { describeItems } from '../../models/reports/reportItems';
import { sharedStyles, spacing, typography } from '../../theme';

/**
 * The count of `items`, loaded or not, and the button that selects them all. Deselect all also clears
 * the selected items that the filter hides.
 */
export function SelectAllRow({ items, selection }) {
  const isAllSelected = items.every(selection.isItemSelected);
  return (
    <View style={styles.row}>
      <Text style={[typography.label, sharedStyles.fill]}>
        {describeItems(items)} not in this report
      </Text>
      <Button
        title={isAllSelected ? 'Deselect all' : 'Select all'}
        variant="text"
        isDestructive={isAllSelected}
        onPress={() =>
          isAllSelected ? selection.replaceSelection([]) : selection.setItemsSelected(items, true)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...sharedStyles.row, paddingTop: spacing.sm } });
