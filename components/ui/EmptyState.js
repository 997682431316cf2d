import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, typography } from '../../theme';
import { Icon } from './Icon';

/** Fills its parent with an icon, a `title`, an optional `message`, and `children` such as a button. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} />
      <Text style={[typography.title, styles.title]}>{title}</Text>
      {Boolean(message) && <Text style={[typography.body, styles.message]}>{message}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  title: { fontSize: 18, textAlign: 'center' },
  message: { color: colors.textSecondary, textAlign: 'center' },
});
