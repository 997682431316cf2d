import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventRow } from '../../components/activities/EventRow';
import { CardRow } from '../../components/cards/CardRow';
import { sharedStyles, sizes, spacing } from '../../theme';

/**
 * `loadedEntry` is undefined outside the content window. `isSelected` is undefined outside
 * multi-select.
 */
export const TimelineEntryRow = memo(function EntryRow({
  loadedEntry,
  isSelected,
  onOpen,
  onSetSelected,
}) {
  // A mounted row keeps its last entry, because a change of its height would move the list.
  const [entry, setEntry] = useState(loadedEntry);
  if (loadedEntry && loadedEntry !== entry) {
    setEntry(loadedEntry);
  }
  if (!entry) {
    return <View style={[sharedStyles.panel, styles.loadingRow]} />;
  }

  const { card, activity, event } = entry;
  const isSelecting = isSelected !== undefined;
  const openEntry = () => onOpen(entry);
  const toggleCard = () => onSetSelected([entry.id], !isSelected);
  return card ? (
    <CardRow
      card={card}
      isChecked={isSelected}
      onPress={isSelecting ? toggleCard : openEntry}
      onLongPress={toggleCard}
    />
  ) : (
    <EventRow activity={activity} event={event} disabled={isSelecting} onPress={openEntry} />
  );
});

const styles = StyleSheet.create({ loadingRow: { height: sizes.thumbnail + 2 * spacing.xl } });
