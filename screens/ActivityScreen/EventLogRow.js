import { StyleSheet, Text } from 'react-native';
import { EventDetails } from '../../components/activities/EventDetails';
import { EventThumbnail } from '../../components/activities/EventThumbnail';
import { ListRow } from '../../components/ui/ListRow';
import { EVENT_LABELS } from '../../models/activities/activity';
import { colors, typography } from '../../theme';

/** An event on its own activity's screen. */
export function EventLogRow({ event, onPress }) {
  return (
    <ListRow
      leading={<EventThumbnail event={event} />}
      title={EVENT_LABELS[event.type]}
      onPress={onPress}
    >
      <EventDetails event={event} timePattern="d MMM, HH:mm:ss" />
      {event.note ? (
        <Text style={typography.body} numberOfLines={4}>
          {event.note.trim()}
        </Text>
      ) : (
        <Text style={[typography.caption, styles.prompt]}>Add a note or photo</Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ prompt: { color: colors.accent } });
