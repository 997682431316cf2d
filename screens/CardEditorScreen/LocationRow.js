import { useState } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { LOCATION_STATUSES } from '../../components/location/LocationBadge';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Section';
import { useDraftLocation, useLocationStatus } from '../../hooks/location/useLocation';
import { useAction } from '../../hooks/ui/useAction';
import { formatCoordinates, formatLocationDetails } from '../../models/location/location';
import {
  applyDraftFix,
  clearDraftLocation,
  refreshDraftLocation,
} from '../../services/location/draftLocation';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { LateFixNotice } from './LateFixNotice';
import { LocationAccessNotice } from './LocationAccessNotice';

/** `isJustCaptured` means that the user is still where the card was made. */
export function LocationRow({ draft, isJustCaptured }) {
  const { cardId } = draft;
  const location = { ...useDraftLocation(draft), isLocationOff: draft.isLocationOff };
  const { status, isRequestPending } = useLocationStatus(cardId, location);
  const [hasRefreshFailed, setHasRefreshFailed] = useState(false);

  const [refreshLocation] = useAction((runtime) => {
    setHasRefreshFailed(false);
    return refreshDraftLocation(runtime, cardId, () => setHasRefreshFailed(true));
  });
  const [clearLocation] = useAction((runtime) => {
    setHasRefreshFailed(false);
    return clearDraftLocation(runtime, cardId, { isInherited: status === 'inherited' });
  });
  const [applyFix] = useAction((runtime, fix) => {
    setHasRefreshFailed(false);
    return applyDraftFix(runtime, cardId, fix);
  });

  const { text, icon, color } = LOCATION_STATUSES[status];
  const hasOnlyPhotoPosition =
    location.lat === null &&
    !draft.isLocationCleared &&
    draft.photos.some(({ lat }) => lat !== null);
  const details = hasOnlyPhotoPosition
    ? 'A photo has its own position'
    : formatLocationDetails(location);
  const lacksAutomaticFix = isJustCaptured && !draft.isLocationEdited && status !== 'device';
  return (
    <Section title="Location">
      <View style={[sharedStyles.panel, styles.panel]}>
        <View style={styles.position}>
          {isRequestPending ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name={icon} color={color} />
          )}
          <View style={styles.lines}>
            <Text style={typography.title}>
              {location.lat === null ? text : formatCoordinates(location)}
            </Text>
            {details !== '' && <Text style={typography.caption}>{details}</Text>}
          </View>
        </View>
        <View style={sharedStyles.row}>
          <Button
            title="Refresh"
            label="Refresh location"
            variant="text"
            onPress={refreshLocation}
          />
          {(location.lat !== null || hasOnlyPhotoPosition || isRequestPending) && (
            <Button
              title="Clear"
              label="Clear location"
              isDestructive
              variant="text"
              onPress={clearLocation}
            />
          )}
        </View>
      </View>
      <LocationAccessNotice
        isLocationOff={draft.isLocationOff}
        isLocating={isJustCaptured || draft.isLocationEdited}
        onEnabled={refreshLocation}
      />
      {!isRequestPending && (lacksAutomaticFix || hasRefreshFailed) && (
        <LateFixNotice hasRefreshFailed={hasRefreshFailed} onApply={applyFix} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...sharedStyles.wrappingRow,
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.md,
  },
  position: { ...sharedStyles.row, flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  lines: { flexShrink: 1 },
});
