import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { colors, spacing } from '../../theme';

export const NEW_CARD_BUTTON_SIZE = 64;

export function NewCardButton({ onPress }) {
  return (
    <Touchable label="New card" style={styles.button} onPress={onPress}>
      <Icon name="add" size={36} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: NEW_CARD_BUTTON_SIZE,
    height: NEW_CARD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NEW_CARD_BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 8px rgba(31, 35, 40, 0.3)',
  },
});
