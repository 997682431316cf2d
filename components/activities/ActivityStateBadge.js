import { StyleSheet, Text } from 'react-native';
import { STATE_LABELS } from '../../models/activities/activity';
import { colors, typography } from '../../theme';

export function ActivityStateBadge({ state }) {
  return <Text style={[typography.label, styles[state]]}>{STATE_LABELS[state]}</Text>;
}

const styles = StyleSheet.create({
  running: { color: colors.success },
  paused: { color: colors.accent },
});
