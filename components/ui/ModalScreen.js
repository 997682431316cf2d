import { KeyboardAvoidingView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { IconButton } from './IconButton';
import { NativeModal } from './NativeModal';

/** A full-screen modal with a `title` and a Close button. It is open while it is mounted. */
export function ModalScreen({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <NativeModal style={[sharedStyles.screen, { paddingBottom: insets.bottom }]} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
          <Text role="heading" style={[typography.heading, sharedStyles.fill]} numberOfLines={1}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {children}
      </KeyboardAvoidingView>
    </NativeModal>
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
