import { StyleSheet, Text, View } from 'react-native';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { Icon } from '../ui/Icon';

/** The presentation of each result of getLocationStatus. */
export const LOCATION_STATUSES = {
  device: { text: 'GPS', icon: 'location', color: colors.success },
  approximate: { text: 'Approximate', icon: 'location-outline', color: colors.accent },
  inherited: { text: 'GPS inherited', icon: 'location-outline', color: colors.success },
  locating: { text: 'Locating…', icon: 'locate-outline', color: colors.accent },
  off: { text: 'Location off', icon: 'ban-outline', color: colors.textSecondary },
  none: { text: 'No GPS', icon: 'location-outline', color: colors.textSecondary },
};

export function LocationBadge({ status, detail }) {
  const { text, icon, color } = LOCATION_STATUSES[status];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={14} color={color} />
      <Text style={[typography.caption, { color }]}>{detail ? `${text} ${detail}` : text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { ...sharedStyles.row, gap: spacing.xs } });
