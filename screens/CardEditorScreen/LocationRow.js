import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { LOCATION_STATUSES } from '../../components/location/LocationBadge';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useLocationStatus } from '../../hooks/location/useLocation';
import { useAction } from '../../hooks/ui/useAction';
import { formatCoordinates, formatLocationDetails } from '../../models/location/location';
import { clearDraftLocation, refreshDraftLocation } from '../../services/location/draftLocation';
import { colors, sharedStyles, spacing, typography } from '../../theme';

export function LocationRow({ draft }) {
  const { status, isRequestPending } = useLocationStatus(draft.cardId, draft);
  const [refreshLocation] = useAction((runtime) => refreshDraftLocation(runtime, draft.cardId));
  const [clearLocation] = useAction((runtime) => clearDraftLocation(runtime, draft.cardId));
  const [openSystemSettings] = useAction(({ linking }) => linking.openSystemSettings());

  const { text, icon, color } = LOCATION_STATUSES[status];
  const details = formatLocationDetails(draft);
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
              {draft.lat === null ? text : formatCoordinates(draft)}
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
          {(draft.hasStoredLocation || isRequestPending) && (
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
      {draft.isLocationOff && (
        <Notice message="To add GPS, turn on location for this app, then tap Refresh.">
          <Button title="Open settings" variant="text" onPress={openSystemSettings} />
        </Notice>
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
