import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '../../components/search/FilterBar';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { showSuccessToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { useSelection } from '../../hooks/ui/useSelection';
import { describeAddition, describeItems, getItemKey } from '../../models/reports/reportItems';
import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { addReportItems } from '../../services/reports/addReportItems';
import { spacing } from '../../theme';
import { AddableItemList } from './AddableItemList';

const ITEM_TYPE_OPTIONS = [
  { value: 'card', label: 'Cards' },
  { value: 'activity', label: 'Activities' },
];

/** Chooses cards and activities for `route.params.reportId`. The selection outlives a filter. */
export function AddReportItemsScreen({ navigation, route }) {
  const { reportId } = route.params;
  const [itemType, setItemType] = useState('card');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const selection = useSelection({ getKey: getItemKey });
  const { selectedItems } = selection;

  const [addSelectedItems] = useAction(async (runtime) => {
    const addedItems = await addReportItems(runtime, reportId, selectedItems);
    // The new params drop `omissions`, whose counts no longer hold.
    navigation.popTo('Report', { reportId });
    showSuccessToast(describeAddition(addedItems, selectedItems.length));
  });

  const isEmpty = selectedItems.length === 0;
  const buttonTitle = isEmpty ? 'Select what to add' : `Add ${describeItems(selectedItems)}`;
  return (
    <Screen footer={<Button title={buttonTitle} disabled={isEmpty} onPress={addSelectedItems} />}>
      <AddableItemList
        request={{ reportId, itemType, filter }}
        selection={selection}
        header={
          <View style={styles.header}>
            <SegmentedControl options={ITEM_TYPE_OPTIONS} value={itemType} onChange={setItemType} />
            {itemType === 'card' && <FilterBar filter={filter} onChange={setFilter} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
