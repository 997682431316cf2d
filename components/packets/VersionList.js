import { SectionList, StyleSheet, Text } from 'react-native';
import { useVersionActions } from '../../hooks/packets/useVersions';
import { sharedStyles, spacing, typography } from '../../theme';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { VersionComparison } from './VersionComparison';

/** Lets the user resolve `versionSets`, a result of loadVersionSets, below an optional `header`. */
export function VersionList({ versionSets, header }) {
  const actions = useVersionActions();
  const updatedSets = versionSets.filter((versionSet) => versionSet.successor !== null);
  const sections = [
    {
      key: 'updated',
      title: 'Changed by your colleague',
      description: 'You haven’t changed these since they were sent.',
      data: updatedSets,
      button: (
        <Button
          title={`Use theirs (${updatedSets.length})`}
          label="Use theirs"
          isDestructive
          disabled={actions.isRunning}
          onPress={() => actions.keepSuccessors(updatedSets)}
        />
      ),
    },
    {
      key: 'diverged',
      title: 'Choose a version',
      description: 'Yours may have changes that theirs doesn’t.',
      data: versionSets.filter((versionSet) => versionSet.successor === null),
    },
  ];
  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={({ versions }) => versions[0].itemId}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={sharedStyles.listContent}
      ListHeaderComponent={header}
      renderSectionHeader={({ section: { title, description, data, button } }) => (
        <Section title={`${title} (${data.length})`} style={styles.sectionHeader}>
          <Text style={typography.caption}>{description}</Text>
          {button}
        </Section>
      )}
      renderItem={({ item }) => <VersionComparison versionSet={item} actions={actions} />}
    />
  );
}

const styles = StyleSheet.create({ sectionHeader: { marginTop: spacing.sm } });
