import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { LogoImage } from '../../components/reports/LogoImage';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Touchable } from '../../components/ui/Touchable';
import { useLetterheadQuery } from '../../hooks/reports/useLetterhead';
import { EMPTY_LETTERHEAD } from '../../models/reports/letterhead';
import { sharedStyles, sizes, spacing, typography } from '../../theme';

export function LetterheadRow() {
  const navigation = useNavigation();
  const { logoId, companyName } = useLetterheadQuery().data ?? EMPTY_LETTERHEAD;
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Letterhead')}>
      {logoId ? (
        <LogoImage logoId={logoId} style={styles.logo} />
      ) : (
        <IconTile icon="business-outline" />
      )}
      <View style={styles.lines}>
        <Text style={typography.title}>Letterhead</Text>
        <Text style={typography.caption} numberOfLines={2}>
          {companyName || 'Your logo and company details'}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...sharedStyles.panel, ...sharedStyles.row, gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  logo: { width: sizes.thumbnail, height: sizes.thumbnail },
});
