import { useState } from 'react';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextEditModal } from '../../components/ui/TextEditModal';
import { useAction } from '../../hooks/ui/useAction';
import { parseInheritRadius } from '../../models/location/inheritance';
import { updateSettings } from '../../storage/settings';
import { formatCount } from '../../utils/formatCount';
import { SettingsSection } from './SettingsSection';

const RADIUS_EXPLANATION =
  'A card inherits no GPS if the cards before and after it are farther apart than this.';

function saveRadius({ database }, input) {
  return updateSettings(database, { inheritRadiusM: parseInheritRadius(input) });
}

export function GpsSection({ settings }) {
  const [isEditingRadius, setIsEditingRadius] = useState(false);
  // A native Switch reverts unless its value changes in the same render as the gesture.
  const [switchValue, setSwitchValue] = useState(null);

  const [changeAutoAttachGps] = useAction(async ({ database }, isEnabled) => {
    setSwitchValue(isEnabled);
    try {
      await updateSettings(database, { autoAttachGps: isEnabled });
    } catch (error) {
      setSwitchValue(null);
      throw error;
    }
  });

  return (
    <SettingsSection title="GPS">
      <SwitchRow
        title="Auto-Attach GPS"
        subtitle="Records where you are with each new card."
        value={switchValue ?? settings.autoAttachGps}
        onValueChange={changeAutoAttachGps}
      />
      <ListRow
        leading={<Icon name="locate-outline" />}
        title={`Inherit radius: ${formatCount(settings.inheritRadiusM, 'm', 'm')}`}
        titleLineCount={2}
        subtitle={RADIUS_EXPLANATION}
        onPress={() => setIsEditingRadius(true)}
      />
      {isEditingRadius && (
        <TextEditModal
          title="Inherit radius"
          fieldTitle="Radius in meters"
          hint={RADIUS_EXPLANATION}
          initialText={String(settings.inheritRadiusM)}
          inputMode="numeric"
          selectTextOnFocus
          onSave={saveRadius}
          onClose={() => setIsEditingRadius(false)}
        />
      )}
    </SettingsSection>
  );
}
