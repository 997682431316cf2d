import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { getItemKey } from '../../models/reports/reportItems';
import { spacing } from '../../theme';
import { ItemRow } from './ItemRow';
import { useDragGesture } from './useDragGesture';

// Each mounted row has animation worklets, so fewer than FlatList's default of 21 screens are kept.
const WINDOW_SIZE = 7;
const CELL_ANIMATIONS = { opacity: 1 };

/** The numbered, draggable `items` under `header`. */
export function ItemList({ items, header, onAdd, onOpenItem, onMoveItem }) {
  const { dragGesture, hasTouchEnded } = useDragGesture();
  const renderItem = useCallback(
    ({ item, index }) => (
      <ItemRow item={item} position={index + 1} hasTouchEnded={hasTouchEnded} onOpen={onOpenItem} />
    ),
    [hasTouchEnded, onOpenItem],
  );

  return (
    <ReorderableList
      aria-label="Report order"
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      onReorder={({ from, to }) => onMoveItem(from, to)}
      panGesture={dragGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="albums-outline" title="No cards in this report yet">
          <Button title="Add cards or activities" icon="add" variant="secondary" onPress={onAdd} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.lg } });
