import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useOpenCardEditor } from '../../hooks/cards/useCards';
import { colors, spacing } from '../../theme';

export const CAPTURE_BUTTON_SIZE = 64;

/** The Timeline's two floating buttons. */
export function CaptureButtons() {
  const navigation = useNavigation();
  const openCardEditor = useOpenCardEditor();
  return (
    <View style={styles.row}>
      <Touchable
        label="Quick camera"
        style={[styles.button, styles.cameraButton]}
        onPress={() => navigation.navigate('QuickCamera')}
      >
        <Icon name="camera" size={30} color={colors.surface} />
      </Touchable>
      <Touchable label="New card" style={styles.button} onPress={() => openCardEditor(null)}>
        <Icon name="add" size={36} color={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.lg,
  },
  button: {
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAPTURE_BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 8px rgba(31, 35, 40, 0.3)',
  },
  cameraButton: { backgroundColor: colors.text },
});
