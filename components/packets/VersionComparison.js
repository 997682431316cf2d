import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useLabels } from '../../hooks/settings/useSettings';
import { getEntityTitle, quoteItemTitle } from '../../models/packets/itemNames';
import { listDifferences } from '../../models/packets/versionDifferences';
import { sharedStyles, spacing, typography } from '../../theme';
import { Button } from '../ui/Button';
import { VersionDetails } from './VersionDetails';

/** The versions of one card or activity. `actions` is a result of useVersionActions. */
export function VersionComparison({ versionSet, actions }) {
  const { versions } = versionSet;
  const labels = useLabels();
  const differences = useMemo(() => listDifferences(versions, labels), [versions, labels]);
  const keepAllTitle = versions.length === 2 ? 'Keep both' : 'Keep all';
  return (
    <View style={sharedStyles.panel}>
      <View style={styles.header}>
        <Text style={[typography.title, sharedStyles.fill]} numberOfLines={2}>
          {getEntityTitle(versions[0])}
        </Text>
        <Button
          title={keepAllTitle}
          label={`${keepAllTitle}: ${quoteItemTitle(versions[0])}`}
          variant="text"
          // The next comparison moves under the finger.
          isDestructive
          disabled={actions.isRunning}
          onPress={() => actions.keepAllVersions(versions)}
        />
      </View>
      {versions.map((version, index) => (
        <VersionDetails
          key={version.itemId}
          versionSet={versionSet}
          index={index}
          differences={differences}
          actions={actions}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...sharedStyles.row, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
