import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, sizes } from '../../theme';

/** A decorative Ionicons glyph, hidden from screen readers. */
export function Icon({ name, size = sizes.icon, color = colors.accent }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
