import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../theme';
import { DayHeader } from './DayHeader';
import { NEW_CARD_BUTTON_SIZE } from './NewCardButton';
import { TimelineEntryRow } from './TimelineEntryRow';

export function TimelineList({ entries, onOpenCard, onEndReached }) {
  function renderEntry({ item: entry, index }) {
    const isFirstOfDay = entry.localDate !== entries[index - 1]?.localDate;
    return (
      <View style={styles.entry}>
        {isFirstOfDay && <DayHeader localDate={entry.localDate} />}
        <TimelineEntryRow entry={entry} onOpenCard={onOpenCard} />
      </View>
    );
  }

  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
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
    paddingBottom: NEW_CARD_BUTTON_SIZE + 2 * spacing.lg,
  },
  entry: { gap: spacing.sm, paddingTop: spacing.sm },
});
