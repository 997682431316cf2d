import { Text, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChipButton } from '../../components/ui/ChipButton';
import { useLabels } from '../../hooks/settings/useSettings';
import {
  countItemsAndPhotos,
  describeItems,
  formatItemCounts,
  sortItemsByGroup,
  sortItemsByTime,
} from '../../models/reports/reportItems';
import { sharedStyles, typography } from '../../theme';

/** The counts of `items` and the actions on all of them. `onChange` receives items and a message. */
export function ItemToolbar({ items, onAdd, onChange }) {
  const labels = useLabels();
  // On a narrow screen the line must not wrap between a number and its noun.
  const counts = formatItemCounts(countItemsAndPhotos(items)).replace(/(\d) /g, '$1\u00a0');
  return (
    <View>
      <View style={sharedStyles.row}>
        <Text style={[typography.label, sharedStyles.fill]}>{counts}</Text>
        <Button
          title="Remove all"
          variant="text"
          isDestructive
          onPress={() => onChange([], `Removed ${describeItems(items)}`)}
        />
      </View>
      <View style={sharedStyles.wrappingRow}>
        <ChipButton title="Add" label="Add cards or activities" icon="add" onPress={onAdd} />
        {items.length > 1 && (
          <>
            <ChipButton
              title="By time"
              label="Sort by time"
              icon="swap-vertical"
              onPress={() => onChange(sortItemsByTime(items), 'Sorted by time')}
            />
            <ChipButton
              title={`By ${labels.group}`}
              label={`Sort by ${labels.group}`}
              icon="swap-vertical"
              onPress={() => onChange(sortItemsByGroup(items), `Sorted by ${labels.group}`)}
            />
          </>
        )}
      </View>
    </View>
  );
}
