import { Pressable } from 'react-native';
import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { sharedStyles } from '../../theme';

/**
 * A Pressable with a role, an accessibility `label`, and pressed and disabled looks. Set
 * `isDestructive` if it cancels, clears or deletes; see usePressGuard.
 */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  isDestructive = false,
  onPress,
  ...pressableProps
}) {
  const guardProps = usePressGuard(onPress, isDestructive);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...guardProps}
      style={({ pressed }) => [
        style,
        pressed && sharedStyles.pressed,
        disabled && sharedStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
