import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/ui/IconButton';
import { NativeModal } from '../../components/ui/NativeModal';
import { colors, sharedStyles, spacing } from '../../theme';

/** A modal at the bottom edge, as tall as `header` and `children`. It is open while it is mounted. */
export function ModalSheet({ header, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <NativeModal transparent style={styles.backdrop} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
        <Pressable
          accessible={false}
          style={[sharedStyles.fill, { minHeight: insets.top }]}
          onPress={onClose}
        />
        <View style={styles.header}>
          <View style={sharedStyles.fill}>{header}</View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  header: {
    ...sharedStyles.row,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    borderTopLeftRadius: spacing.md,
    borderTopRightRadius: spacing.md,
    backgroundColor: colors.surface,
  },
  body: { flexGrow: 0, backgroundColor: colors.background },
  content: { gap: spacing.xl, padding: spacing.lg },
});
