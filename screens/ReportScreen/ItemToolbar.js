import { View } from 'react-native';
import { ChipButton } from '../../components/ui/ChipButton';
import { Section } from '../../components/ui/Section';
import { useLabels } from '../../hooks/settings/useSettings';
import {
  countItemsAndPhotos,
  formatItemCounts,
  sortItemsByGroup,
  sortItemsByTime,
} from '../../models/reports/reportItems';
import { sharedStyles } from '../../theme';

/** The counts of `items`, with Add and the two sorts. `onSort` receives the items and a message. */
export function ItemToolbar({ items, onAdd, onSort }) {
  const labels = useLabels();
  return (
    <Section title={formatItemCounts(countItemsAndPhotos(items))}>
      <View style={sharedStyles.wrappingRow}>
        <ChipButton title="Add" label="Add cards or activities" icon="add" onPress={onAdd} />
        {items.length > 1 && (
          <>
            <ChipButton
              title="By time"
              label="Sort by time"
              icon="swap-vertical"
              onPress={() => onSort(sortItemsByTime(items), 'Sorted by time')}
            />
            <ChipButton
              title={`By ${labels.group}`}
              label={`Sort by ${labels.group}`}
              icon="swap-vertical"
              onPress={() => onSort(sortItemsByGroup(items), `Sorted by ${labels.group}`)}
            />
          </>
        )}
      </View>
    </Section>
  );
}
