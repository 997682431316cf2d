import { FlatList } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { useAddableItemsQuery } from '../../hooks/reports/useReportItems';
import { isFilterEmpty } from '../../models/search/cardFilter';
import { sharedStyles } from '../../theme';
import { AddableItemRow } from './AddableItemRow';
import { SelectAllRow } from './SelectAllRow';

function getEmptyMessage({ itemType, filter }) {
  if (itemType === 'activity') {
    return 'Activities that are not in this report appear here.';
  }
  return isFilterEmpty(filter)
    ? 'Cards that are not in this report appear here.'
    : 'No card outside this report matches these filters.';
}

/** Lists the result of listAddableItems for `request`. `selection` is from useSelection. */
export function AddableItemList({ request, selection, header }) {
  const [query, loadNextPage] = useAddableItemsQuery(request);
  const { items = [], entities = [] } = query.data ?? {};
  const { itemType } = request;

  function renderEntity({ item: entity }) {
    return (
      <AddableItemRow
        itemType={itemType}
        entity={entity}
        isSelected={selection.isItemSelected({ itemType, itemId: entity.id })}
        onChange={selection.setItemsSelected}
      />
    );
  }

  return (
    <FlatList
      aria-label="Items to add"
      data={entities}
      renderItem={renderEntity}
      onEndReached={loadNextPage}
      // Touches in the filter pickers pass through this list, which would consume the first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={sharedStyles.listContent}
      ListHeaderComponent={
        <>
          {header}
          {items.length > 0 && <SelectAllRow items={items} selection={selection} />}
        </>
      }
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="albums-outline"
              title="Nothing to add"
              message={getEmptyMessage(request)}
            />
          )}
        </QueryView>
      }
    />
  );
}
