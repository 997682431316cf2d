import { StyleSheet, Text, View } from 'react-native';
import { hasRemainingTime } from '../../models/activities/activity';
import { formatCaptureTime } from '../../models/captureTime';
import { sharedStyles, spacing, typography } from '../../theme';
import { GroupChips } from '../cards/GroupChips';
import { VersionBadge } from '../packets/VersionBadge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ActivityClock } from './ActivityClock';
import { ActivityStateBadge } from './ActivityStateBadge';

const KIND_ICONS = { stopwatch: 'stopwatch-outline', countdown: 'hourglass-outline' };

/** An activity in a list, with its live clock. Other props go to ListRow. */
export function ActivityRow({ activity, ...rowProps }) {
  const [startEvent] = activity.events;
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[activity.kind]} />}
      title={activity.title}
      {...rowProps}
    >
      <View style={styles.status}>
        <ActivityClock activity={activity} />
        <Text style={typography.caption}>{hasRemainingTime(activity) ? 'left ·' : '·'}</Text>
        <ActivityStateBadge state={activity.state} />
      </View>
      {startEvent && (
        <Text style={typography.caption}>
          {formatCaptureTime(startEvent.at, startEvent.utcOffsetMinutes, 'd MMM yyyy, HH:mm')}
        </Text>
      )}
      <GroupChips item={activity} />
      <VersionBadge itemId={activity.id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { ...sharedStyles.wrappingRow, alignItems: 'baseline', gap: spacing.xs },
});
