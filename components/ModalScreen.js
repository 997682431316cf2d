import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sharedStyles, spacing, typography } from '../theme';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

/** A full-screen modal with a `title` and a Close button. It is open while it is mounted. */
export function ModalScreen({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  // A native modal would cover the screen that a deep link opens.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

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
            <IconButton icon="close" label="Close" onPress={onClose} />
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
