import { useMemo } from 'react';
import { SectionList, StyleSheet, Text } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { usePacketImport } from '../../hooks/packets/usePackets';
import { useSelection } from '../../hooks/ui/useSelection';
import { listItemPhotos } from '../../models/item';
import { countItems, formatItemCounts, getItemKey } from '../../models/reports/reportItems';
import { sharedStyles, spacing, typography } from '../../theme';
import { ImportFooter } from './ImportFooter';
import { PacketItemRow } from './PacketItemRow';

// Conflicts come first, so that a long list of new items cannot hide them.
const SECTIONS = [
  {
    key: 'conflict',
    title: 'Conflicts',
    hint: 'You have a different version of these. Importing adds a copy and keeps yours.',
  },
  { key: 'new', title: 'New' },
  { key: 'duplicate', title: 'Duplicates', hint: 'You already have these, so they are skipped.' },
];

export function PacketReview({ packet, onImported }) {
  const { selectedItems, isItemSelected, setItemsSelected } = useSelection({ getKey: getItemKey });
  const importJob = usePacketImport(packet, onImported);
  const sections = useMemo(() => buildSections(packet.items), [packet]);
  const heading = useMemo(() => describePacket(packet.items), [packet]);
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
        stickySectionHeadersEnabled={false}
        contentContainerStyle={sharedStyles.listContent}
        ListHeaderComponent={
          <Text role="heading" style={typography.title}>
            {heading}
          </Text>
        }
        renderSectionHeader={({ section: { title, hint, data } }) => (
          <Section title={`${title} (${data.length})`} hint={hint} style={styles.sectionHeader} />
        )}
        renderItem={({ item }) => (
          <PacketItemRow
            item={item}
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

const styles = StyleSheet.create({ sectionHeader: { gap: spacing.xs, marginTop: spacing.sm } });
