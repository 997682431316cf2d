import { StyleSheet, Text, View } from 'react-native';
import { spacing, typography } from '../../theme';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={[typography.title, styles.title]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { fontSize: 18 },
});
