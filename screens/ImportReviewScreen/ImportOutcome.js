import { StyleSheet, Text, View } from 'react-native';
import { VersionList } from '../../components/packets/VersionList';
import { Notice } from '../../components/ui/Notice';
import { OutcomeScreen } from '../../components/ui/OutcomeScreen';
import { Screen } from '../../components/ui/Screen';
import {
  describeCorruptItems,
  describeImport,
  describePart,
} from '../../models/packets/packetNotices';
import { spacing, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { ContinueButton } from './ContinueButton';

/** Describes the `result` of importPacket above its unresolved `versionSets`, if it has any. */
export function ImportOutcome({ result, versionSets }) {
  const { cardIds, duplicateCount, corruptTitles, part } = result;
  const hasVersions = versionSets.length > 0;

  const footer = (
    <ContinueButton
      tabName={cardIds.length > 0 ? 'Timeline' : 'Activities'}
      variant={hasVersions ? 'secondary' : 'primary'}
    />
  );
  const sentences = [
    describePart(part),
    duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} skipped.`,
    hasVersions
      ? 'Until you choose, both versions stay on this phone.'
      : cardIds.length > 0 && 'Cards appear in the Timeline on the day they were captured.',
  ];
  const title = describeImport(result);
  const message = sentences.filter(Boolean).join(' ');
  const corruptItemNotice = corruptTitles.length > 0 && (
    <Notice tone="error" message={describeCorruptItems(corruptTitles)} />
  );

  if (!hasVersions) {
    return (
      <OutcomeScreen
        icon="checkmark-circle-outline"
        title={title}
        message={message}
        footer={footer}
      >
        {corruptItemNotice}
      </OutcomeScreen>
    );
  }
  const header = (
    <View style={styles.header}>
      <Text role="heading" style={typography.heading}>
        {title}
      </Text>
      <Text style={typography.body}>{message}</Text>
      {corruptItemNotice}
    </View>
  );
  return (
    <Screen footer={footer}>
      <VersionList versionSets={versionSets} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
