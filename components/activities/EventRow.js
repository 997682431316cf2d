import { Text } from 'react-native';
import { EVENT_LABELS } from '../../models/activities/activity';
import { typography } from '../../theme';
import { GroupChips } from '../cards/GroupChips';
import { VersionBadge } from '../packets/VersionBadge';
import { ListRow } from '../ui/ListRow';
import { EventDetails } from './EventDetails';
import { EventThumbnail } from './EventThumbnail';

/**
 * An event in a list that also holds other items. `timePattern` is a date-fns format string, and
 * `note` replaces the event's note, as with highlighted text. Other props go to ListRow.
 */
export function EventRow({
  activity,
  event,
  timePattern = 'HH:mm',
  note = event.note?.trim(),
  ...rowProps
}) {
  return (
    <ListRow leading={<EventThumbnail event={event} />} title={activity.title} {...rowProps}>
      <EventDetails event={event} timePattern={timePattern} prefix={EVENT_LABELS[event.type]} />
      {Boolean(note) && (
        <Text style={typography.body} numberOfLines={2}>
          {note}
        </Text>
      )}
      <GroupChips item={activity} />
      <VersionBadge itemId={activity.id} />
    </ListRow>
  );
}
