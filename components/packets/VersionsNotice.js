import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text } from 'react-native';
import { useUnresolvedVersions } from '../../hooks/packets/useVersions';
import { describeUnresolvedVersions } from '../../models/packets/versionNotices';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Leads to the Versions screen while any item has several versions. */
export function VersionsNotice() {
  const navigation = useNavigation();
  const rowSets = useUnresolvedVersions();
  if (rowSets.length === 0) {
    return null;
  }
  const message = describeUnresolvedVersions(rowSets);
  return (
    <Touchable
      label="Compare versions"
      accessibilityHint={message}
      style={styles.notice}
      onPress={() => navigation.navigate('Versions')}
    >
      <Icon name="copy-outline" />
      <Text style={[typography.body, sharedStyles.fill]}>{message}</Text>
      <Text style={typography.link}>Compare</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...sharedStyles.row,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
});
