import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { getItemKey } from '../../models/reports/reportItems';
import { colors, sharedStyles, sizes, spacing } from '../../theme';
import { ItemDescription } from './ItemDescription';

/** A report item. Its handle starts a drag at once, and the rest of it after a long press. */
export const ItemRow = memo(function DraggableRow({ item, position, hasTouchEnded, onOpen }) {
  const dragRow = useReorderableDrag();
  const isDragged = useIsActive();

  function startDrag() {
    // A busy JavaScript thread reports a press after the touch has ended. The list would then stay
    // in its drag state, and the next swipe would move this row instead of scrolling.
    if (!hasTouchEnded.get()) {
      dragRow();
    }
  }

  return (
    <View style={[sharedStyles.panel, styles.row, isDragged && styles.draggedRow]}>
      <Touchable
        accessibilityHint="Opens, moves or removes it"
        style={styles.body}
        onPress={() => onOpen(getItemKey(item))}
        onLongPress={startDrag}
      >
        <ItemDescription item={item} position={position} />
      </Touchable>
      {/* A screen reader cannot drag; its users have "Move to position". */}
      <Pressable
        aria-hidden
        testID={`drag-handle-${position}`}
        tabIndex={-1}
        style={styles.handle}
        onPressIn={startDrag}
      >
        <Icon name="reorder-three" size={28} color={colors.textSecondary} />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  // The list measures a row with its margin, but not with a `gap` of the content container.
  row: { flexDirection: 'row', marginBottom: spacing.sm },
  draggedRow: { borderColor: colors.primary, boxShadow: '0 4px 12px rgba(31, 35, 40, 0.25)' },
  body: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
