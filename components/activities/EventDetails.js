import { StyleSheet, Text, View } from 'react-native';
import { formatCaptureTime } from '../../models/captureTime';
import { sharedStyles, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { LocationBadge } from '../location/LocationBadge';

/** The gray line of an event's row: the optional `prefix`, the time, the photo count and GPS. */
export function EventDetails({ event, timePattern, prefix }) {
  const photoCount = event.photos.length;
  const parts = [
    prefix,
    formatCaptureTime(event.at, event.utcOffsetMinutes, timePattern),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  return (
    <View style={styles.details}>
      <Text style={typography.caption}>{parts.filter(Boolean).join(' · ')}</Text>
      {event.lat !== null && <LocationBadge status="device" />}
    </View>
  );
}

const styles = StyleSheet.create({ details: { ...sharedStyles.wrappingRow, rowGap: 0 } });
