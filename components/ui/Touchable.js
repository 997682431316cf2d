import { Pressable } from 'react-native';
import { sharedStyles } from '../../theme';

/** A Pressable with a role, an accessibility `label`, and pressed and disabled looks. */
export function Touchable({ label, role = 'button', style, disabled, onPress, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      // The press event is withheld, so that it cannot become an argument of an action.
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && sharedStyles.pressed,
        disabled && sharedStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
