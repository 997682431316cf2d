import { SectionList, StyleSheet, Text, View } from 'react-native';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { CountdownAlertNotice } from '../../components/activities/CountdownAlertNotice';
import { VersionsNotice } from '../../components/packets/VersionsNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { STATE_LABELS, isRunningCountdown } from '../../models/activities/activity';
import { spacing, typography } from '../../theme';

const SECTIONS = [
  { title: STATE_LABELS.running, states: ['running'] },
  { title: STATE_LABELS.paused, states: ['paused'] },
  { title: STATE_LABELS.idle, states: ['idle'] },
  { title: 'Finished', states: ['stopped', 'expired'] },
];

function buildSections(activities) {
  return SECTIONS.map(({ title, states }) => ({
    key: title,
    title,
    data: activities.filter((activity) => states.includes(activity.state)),
  })).filter((section) => section.data.length > 0);
}

function renderSectionHeader({ section }) {
  return (
    <Text role="heading" style={[typography.label, styles.sectionHeader]}>
      {section.title}
    </Text>
  );
}

export function ActivityList({ activities, onOpen, onEndReached }) {
  function renderActivity({ item: activity }) {
    return (
      <View style={styles.item}>
        <ActivityRow activity={activity} onPress={() => onOpen(activity.id)} />
      </View>
    );
  }

  return (
    <SectionList
      sections={buildSections(activities)}
      renderItem={renderActivity}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.notices}>
          <VersionsNotice />
          {activities.some(isRunningCountdown) && <CountdownAlertNotice />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="stopwatch-outline"
          title="No activities yet"
          message="Time a task with a stopwatch or a countdown, and add notes and photos as you go."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  notices: { gap: spacing.sm, paddingTop: spacing.sm },
  sectionHeader: { paddingTop: spacing.lg },
  item: { paddingTop: spacing.sm },
});
