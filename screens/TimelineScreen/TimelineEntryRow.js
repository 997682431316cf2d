import { memo } from 'react';
import { CardRow } from '../../components/CardRow';

export const TimelineEntryRow = memo(function EntryRow({ entry, onOpenCard }) {
  return <CardRow card={entry.card} onPress={() => onOpenCard(entry.id)} />;
});
