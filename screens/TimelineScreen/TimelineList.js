import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { useOpenEntry } from '../../hooks/cards/useCards';
import { useScrollReset } from '../../hooks/ui/useScrollReset';
import { getLocalDate } from '../../models/captureTime';
import { spacing } from '../../theme';
import { groupByKey } from '../../utils/groupByKey';
import { BackupNotice } from './BackupNotice';
import { CAPTURE_BUTTON_SIZE } from './CaptureButtons';
import { DayHeader } from './DayHeader';
import { TimelineEntryRow } from './TimelineEntryRow';

// In screen heights. It keeps the mounted rows within getContentWindow.
const RENDER_WINDOW_SIZE = 9;

export function TimelineList({ rows, entriesById, selection, onChangeVisibleIndex, onEndReached }) {
  const { isSelecting, isCardSelected, setCardsSelected, setDaySelected } = selection;
  const openEntry = useOpenEntry();
  const cardRows = useMemo(() => rows.filter((row) => row.type === 'card'), [rows]);
  const cardRowsByDate = useMemo(() => groupByKey(cardRows, (row) => row.localDate), [cardRows]);
  // A new card scrolls into view.
  const listRef = useScrollReset(cardRows[0]?.id);
  const currentDate = getLocalDate(new Date());

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems: [firstItem] }) => firstItem && onChangeVisibleIndex(firstItem.index),
    [onChangeVisibleIndex],
  );

  function renderDayHeader(localDate) {
    const selectableRows = isSelecting ? cardRowsByDate.get(localDate) : undefined;
    return (
      <DayHeader
        localDate={localDate}
        currentDate={currentDate}
        isSelected={selectableRows?.every((row) => isCardSelected(row.id))}
        onSetSelected={setDaySelected}
      />
    );
  }

  function renderRow({ item: row, index }) {
    return (
      <View style={styles.entry}>
        {row.localDate !== rows[index - 1]?.localDate && renderDayHeader(row.localDate)}
        <TimelineEntryRow
          loadedEntry={entriesById[row.id]}
          isSelected={isSelecting ? isCardSelected(row.id) : undefined}
          onOpen={openEntry}
          onSetSelected={setCardsSelected}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      windowSize={RENDER_WINDOW_SIZE}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<BackupNotice />}
      ListEmptyComponent={
        <EmptyState icon="albums-outline" title="No cards yet — tap + to capture." />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: CAPTURE_BUTTON_SIZE + spacing.xl,
  },
  entry: { paddingBottom: spacing.sm },
});
