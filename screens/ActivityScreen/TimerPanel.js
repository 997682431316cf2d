import { StyleSheet, Text, View } from 'react-native';
import { ActivityClock } from '../../components/activities/ActivityClock';
import { ActivityStateBadge } from '../../components/activities/ActivityStateBadge';
import { GroupChips } from '../../components/cards/GroupChips';
import { Button } from '../../components/ui/Button';
import {
  formatDuration,
  hasRemainingTime,
  listUserEventTypes,
} from '../../models/activities/activity';
import { sharedStyles, spacing, typography } from '../../theme';

const CONTROLS = {
  start: { title: 'Start', icon: 'play' },
  pause: { title: 'Pause', icon: 'pause' },
  resume: { title: 'Resume', icon: 'play' },
  stop: { title: 'Stop', icon: 'stop', variant: 'danger' },
};

function getClockCaption(activity) {
  if (activity.kind === 'stopwatch') {
    return 'elapsed';
  }
  const quantity = hasRemainingTime(activity) ? 'left' : 'elapsed';
  return `${quantity} of ${formatDuration(activity.durationSec)}`;
}

/** The title, clock and controls of `activity`. A control calls `onChangeState(eventType)`. */
export function TimerPanel({ activity, onChangeState }) {
  const eventTypes = listUserEventTypes(activity.state);
  return (
    <View style={[sharedStyles.panel, sharedStyles.content]}>
      <View style={styles.heading}>
        <Text role="heading" style={[typography.heading, styles.title]}>
          {activity.title}
        </Text>
        <View style={styles.chips}>
          <GroupChips item={activity} />
        </View>
      </View>
      <View style={styles.reading}>
        <ActivityStateBadge state={activity.state} />
        <ActivityClock
          activity={activity}
          style={styles.clock}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        <Text style={typography.caption}>{getClockCaption(activity)}</Text>
      </View>
      {eventTypes.length > 0 && (
        <View style={sharedStyles.wrappingRow}>
          {eventTypes.map((eventType) => (
            <Button
              key={eventType}
              {...CONTROLS[eventType]}
              style={styles.control}
              onPress={() => onChangeState(eventType)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  title: { maxWidth: '100%', textAlign: 'center' },
  chips: { maxWidth: '100%' },
  reading: { alignItems: 'center' },
  clock: { alignSelf: 'stretch', fontSize: 52, textAlign: 'center' },
  control: { flexGrow: 1, minWidth: 120, minHeight: 56 },
});
