import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { ExportFooter } from '../../components/ui/ExportFooter';
import { Screen } from '../../components/ui/Screen';
import { usePacketExport } from '../../hooks/packets/usePackets';
import { useSelection } from '../../hooks/ui/useSelection';
import { sharedStyles, spacing } from '../../theme';
import { ActivitiesHeader } from './ActivitiesHeader';
import { PacketFiles } from './PacketFiles';
import { PacketSize } from './PacketSize';

export function PacketForm({ activities, cardIds, initialActivityIds }) {
  const [proposedIds] = useState(initialActivityIds);
  const selection = useSelection({ initialItems: proposedIds });
  const { selectedItems: activityIds, isItemSelected, setItemsSelected } = selection;
  const { estimateQuery, exportJob } = usePacketExport({ cardIds, activityIds });

  if (exportJob.result) {
    return <PacketFiles {...exportJob.result} />;
  }

  const isEmpty = cardIds.length + activityIds.length === 0;
  const isProposed = (activity) => proposedIds.includes(activity.id);
  const header = (
    <View style={styles.header}>
      <PacketSize
        estimateQuery={estimateQuery}
        cardCount={cardIds.length}
        activityCount={activityIds.length}
      />
      {activities.length > 0 && (
        <ActivitiesHeader
          activities={activities}
          selection={selection}
          disabled={exportJob.isRunning}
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
            isChecked={isItemSelected(activity.id)}
            disabled={exportJob.isRunning}
            onPress={() => setItemsSelected([activity.id], !isItemSelected(activity.id))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
