import { Platform, StyleSheet, Text } from 'react-native';
import { sizes, spacing, typography } from '../../theme';
import { Touchable } from './Touchable';

// The content of a native iOS header is 36 points high.
const BUTTON_HEIGHT = Platform.select({ ios: 36, default: sizes.touchTarget });

/** A text button for `headerLeft` or `headerRight`. */
export function HeaderButton({ title, label = title, ...touchableProps }) {
  return (
    <Touchable
      label={label}
      hitSlop={(sizes.touchTarget - BUTTON_HEIGHT) / 2}
      style={styles.button}
      {...touchableProps}
    >
      <Text style={[typography.link, styles.title]} maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { height: BUTTON_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.lg },
  title: { fontSize: 17 },
});
