import { StyleSheet, Text, View } from 'react-native';
import { LogoImage } from '../../components/reports/LogoImage';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { sharedStyles, spacing, typography } from '../../theme';

/** The logo on white, as it prints, or the button that chooses one if `logoId` is null. */
export function LogoField({ logoId, disabled, onChoose, onRemove }) {
  if (logoId === null) {
    return (
      <Section title="Logo">
        <Touchable label="Choose logo" disabled={disabled} style={styles.panel} onPress={onChoose}>
          <Icon name="image-outline" size={32} />
          <Text style={typography.link}>Choose logo</Text>
          <Text style={typography.caption}>From your photo library</Text>
        </Touchable>
      </Section>
    );
  }
  return (
    <Section title="Logo">
      <View style={styles.panel}>
        <LogoImage logoId={logoId} style={styles.logo} />
      </View>
      <View style={sharedStyles.row}>
        <Button
          title="Replace"
          label="Replace logo"
          icon="image-outline"
          variant="secondary"
          disabled={disabled}
          style={sharedStyles.fill}
          onPress={onChoose}
        />
        <Button
          title="Remove"
          label="Remove logo"
          icon="trash-outline"
          variant="danger"
          disabled={disabled}
          style={sharedStyles.fill}
          onPress={onRemove}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { ...sharedStyles.panel, alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  logo: { alignSelf: 'stretch', height: 80 },
});
