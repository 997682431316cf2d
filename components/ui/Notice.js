import { StyleSheet, Text, View } from 'react-native';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: colors.accent, backgroundColor: colors.primaryTint },
  error: { icon: 'alert-circle', color: colors.danger, backgroundColor: colors.dangerTint },
};

/** An inline message that stays on screen. `children` are its buttons. */
export function Notice({ message, tone = 'info', children }) {
  const { icon, color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} color={color} />
        <Text role="alert" style={[typography.body, styles.text]}>
          {message}
        </Text>
      </View>
      {Boolean(children) && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...sharedStyles.wrappingRow,
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.borderRadius,
  },
  message: { ...sharedStyles.row, flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  text: { flexShrink: 1 },
  buttons: { ...sharedStyles.wrappingRow, flexShrink: 1, justifyContent: 'flex-end', gap: 0 },
});
