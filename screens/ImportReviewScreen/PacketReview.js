import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, Text, View } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { usePacketImport } from '../../hooks/packets/usePackets';
import { useSelection } from '../../hooks/ui/useSelection';
import { listItemPhotos } from '../../models/item';
import { describePart } from '../../models/packets/packetNotices';
import { countItems, formatItemCounts, getItemKey } from '../../models/reports/reportItems';
import { sharedStyles, spacing, typography } from '../../theme';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { ImportFooter } from './ImportFooter';
import { PacketItemRow } from './PacketItemRow';

// Conflicts come first, so that a long list of new items cannot hide them.
const SECTIONS = [
  {
    key: 'conflict',
    title: 'Conflicts',
    hint: 'You have a different version of these. Importing adds a copy and keeps yours. You then choose between them.',
  },
  { key: 'new', title: 'New' },
  { key: 'duplicate', title: 'Duplicates', hint: 'You already have these, so they are skipped.' },
];

// In screen heights. Each mounted row decodes a full-size photo for its thumbnail.
const RENDER_WINDOW_SIZE = 5;

export function PacketReview({ packet, onImported }) {
  const { selectedItems, isItemSelected, setItemsSelected } = useSelection({ getKey: getItemKey });
  const importJob = usePacketImport(packet, onImported);
  const [enqueueThumbnail] = useState(createSerialQueue);
  const sections = useMemo(() => buildSections(packet.items), [packet]);
  const heading = useMemo(() => describePacket(packet.items), [packet]);
  const partMessage = describePart(packet.part);
  const selectedIds = selectedItems.map((item) => item.itemId);
  const canImport = sections.some((section) => section.key !== 'duplicate');
  return (
    <Screen
      footer={
        <ImportFooter importJob={importJob} canImport={canImport} selectedIds={selectedIds} />
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={(item) => item.itemId}
        windowSize={RENDER_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={sharedStyles.listContent}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text role="heading" style={typography.title}>
              {heading}
            </Text>
            {partMessage !== null && <Notice message={partMessage} />}
          </View>
        }
        renderSectionHeader={({ section: { title, hint, data } }) => (
          <Section title={`${title} (${data.length})`} hint={hint} style={styles.sectionHeader} />
        )}
        renderItem={({ item }) => (
          <PacketItemRow
            item={item}
            clockLeadMs={packet.clockLeadMs}
            enqueueThumbnail={enqueueThumbnail}
            isChecked={isItemSelected(item)}
            disabled={importJob.isRunning}
            onPress={() => setItemsSelected([item], !isItemSelected(item))}
          />
        )}
      />
    </Screen>
  );
}

function describePacket(items) {
  return formatItemCounts({
    ...countItems(items),
    photoCount: items.flatMap(listItemPhotos).length,
  });
}

function buildSections(items) {
  return SECTIONS.map((section) => ({
    ...section,
    data: items.filter((item) => item.status === section.key),
  })).filter((section) => section.data.length > 0);
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  sectionHeader: { gap: spacing.xs, marginTop: spacing.sm },
});
