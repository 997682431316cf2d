import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useOpenEntry } from '../../hooks/cards/useCards';
import { useBlurListener } from '../../hooks/ui/useBlurListener';
import { sharedStyles, spacing } from '../../theme';
import { ItemDescription } from './ItemDescription';

import { PositionField } from './PositionField';

/** The actions on `item`. Each one closes the sheet. `onMove` receives the new position, from 1. */
export function ItemSheet({ item, position, itemCount, onMove, onRemove, onClose }) {
  const openEntry = useOpenEntry();
  useBlurListener(onClose);

  function openItem() {
    onClose();
    openEntry({ type: item.itemType, id: item.itemId, activityId: item.itemId });
  }

  function moveItem(nextPosition) {
    onClose();
    onMove(nextPosition);
  }

  function removeItem() {
    onClose();
    onRemove();
  }

  return (
    <Sheet
      header={<ItemDescription item={item} position={position} titleLineCount={2} />}
      onClose={onClose}
    >
      {itemCount > 1 && (
        <View style={styles.group}>
          <PositionField itemCount={itemCount} onSubmit={moveItem} />
          <View style={sharedStyles.row}>
            <Button
              title="To start"
              label="Move to start"
              icon="arrow-up"
              variant="secondary"
              disabled={position === 1}
              style={sharedStyles.fill}
              onPress={() => moveItem(1)}
            />
            <Button
              title="To end"
              label="Move to end"
              icon="arrow-down"
              variant="secondary"
              disabled={position === itemCount}
              style={sharedStyles.fill}
              onPress={() => moveItem(itemCount)}
            />
          </View>
        </View>
      )}
      <View style={styles.group}>
        <Button
          title={`Open ${item.itemType}`}
          icon="create-outline"
          variant="secondary"
          onPress={openItem}
        />
        <Button
          title="Remove from report"
          icon="remove-circle-outline"
          variant="danger"
          onPress={removeItem}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
