import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';
import { Icon } from './Icon';

// Keeps the header's buttons uncovered.
const HEADER_CLEARANCE = 68;

function renderToast(message, icon, backgroundColor) {
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} color={colors.surface} />
      <Text style={[typography.title, styles.message]}>{message}</Text>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1 }) => renderToast(text1, 'checkmark-circle', colors.success),
  error: ({ text1 }) => renderToast(text1, 'alert-circle', colors.danger),
};

/** Displays toasts. A native modal covers the app's host, so each modal mounts its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: {
    ...sharedStyles.row,
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: sizes.borderRadius,
  },
  message: { flex: 1, color: colors.surface },
});
