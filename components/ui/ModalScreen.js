import { KeyboardAvoidingView, Modal, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBlurListener } from '../../hooks/ui/useBlurListener';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

/**
 * A full-screen modal with a `title`, a Close button and its own toasts. It is open while it is
 * mounted. Do not nest two: if both unmount together, iOS dismisses only the inner one.
 */
export function ModalScreen({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  // A native modal would cover the screen that a deep link opens.
  useBlurListener(onClose);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View aria-modal style={[sharedStyles.screen, { paddingBottom: insets.bottom }]}>
        <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
          <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
            <Text role="heading" style={[typography.heading, sharedStyles.fill]} numberOfLines={1}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" isDestructive onPress={onClose} />
          </View>
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    ...sharedStyles.row,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    backgroundColor: colors.surface,
  },
});
