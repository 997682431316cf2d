import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityRow } from '../../components/ActivityRow';
import { ExportFooter } from '../../components/ExportFooter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { usePacketExport } from '../../hooks/usePacketExport';
import { proposeActivityIds } from '../../models/proposeActivityIds';
import { sharedStyles, spacing } from '../../theme';
import { PacketFiles } from './PacketFiles';
import { PacketSize } from './PacketSize';

export function PacketForm({ activities, cardIds, initialActivityIds }) {
  const [proposedIds] = useState(() =>
    proposeActivityIds(activities, { cardIds, activityIds: initialActivityIds }),
  );
  const [activityIds, setActivityIds] = useState(proposedIds);
  const { estimate, exportJob } = usePacketExport({ cardIds, activityIds });

  function toggleActivity({ id }) {
    setActivityIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
    );
  }

  if (exportJob.result) {
    return <PacketFiles files={exportJob.result.files} />;
  }

  const isEmpty = cardIds.length + activityIds.length === 0;
  const isProposed = (activity) => proposedIds.includes(activity.id);
  const header = (
    <View style={styles.header}>
      <PacketSize
        estimate={estimate}
        cardCount={cardIds.length}
        activityCount={activityIds.length}
      />
      {activities.length > 0 && (
        <Section
          title="Include activities"
          hint="A running activity keeps running on your colleague’s phone, and on yours."
        />
      )}
    </View>
  );
  return (
    <Screen footer={<ExportFooter exportJob={exportJob} title="Share" disabled={isEmpty} />}>
      <FlatList
        data={[...activities.filter(isProposed), ...activities.filter((item) => !isProposed(item))]}
        contentContainerStyle={sharedStyles.listContent}
        ListHeaderComponent={header}
        renderItem={({ item: activity }) => (
          <ActivityRow
            activity={activity}
            isChecked={activityIds.includes(activity.id)}
            disabled={exportJob.isRunning}
            onPress={() => toggleActivity(activity)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
