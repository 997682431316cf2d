import { StyleSheet, View } from 'react-native';
import { SitePrompt } from '../../components/cards/SitePrompt';
import { LocationBadge } from '../../components/location/LocationBadge';
import { useCurrentFix, useLocationAccess } from '../../hooks/location/useLocation';
import {
  createDeviceLocation,
  formatAccuracy,
  getLocationStatus,
  NO_LOCATION,
} from '../../models/location/location';
import { colors, sizes, spacing } from '../../theme';

/** The accuracy that a photo would get now, and the question whether `site` still applies. */
export function GpsStatus({ site, onChangeSite }) {
  const fix = useCurrentFix();
  const isLocationOff = useLocationAccess() === 'none';
  const location = fix ? createDeviceLocation(fix) : { ...NO_LOCATION, isLocationOff };
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <LocationBadge
          status={getLocationStatus(location, true)}
          detail={location.accuracyM !== null && formatAccuracy(location)}
        />
      </View>
      <SitePrompt site={site} fix={fix} onChange={onChangeSite} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.surface,
  },
});
