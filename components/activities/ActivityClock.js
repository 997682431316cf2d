import { StyleSheet, Text } from 'react-native';
import { useClockReading } from '../../hooks/activities/useActivities';
import { typography } from '../../theme';

/** The ticking time of `activity`. It is a leaf component, so that a tick re-renders nothing else. */
export function ActivityClock({ activity, style, ...textProps }) {
  const reading = useClockReading(activity);
  return (
    <Text role="timer" style={[typography.title, styles.clock, style]} {...textProps}>
      {reading}
    </Text>
  );
}

const styles = StyleSheet.create({ clock: { fontVariant: ['tabular-nums'] } });
