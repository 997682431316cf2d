import { useState } from 'react';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextEditModal } from '../../components/ui/TextEditModal';
import { useSettingsForm } from '../../hooks/settings/useSettings';
import { formatCount } from '../../utils/formatCount';
import { SettingsSection } from './SettingsSection';

const RADIUS_EXPLANATION =
  'A card inherits no GPS if the cards before and after it are farther apart than this.';

export function GpsSection({ settings: storedSettings }) {
  const { settings, changeSettings, saveInheritRadius, errorMessage } =
    useSettingsForm(storedSettings);
  const [isEditingRadius, setIsEditingRadius] = useState(false);

  return (
    <SettingsSection title="GPS">
      <SwitchRow
        title="Auto-Attach GPS"
        subtitle="Records where you are with each new card."
        value={settings.autoAttachGps}
        onValueChange={(autoAttachGps) => changeSettings({ autoAttachGps })}
      />
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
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
          onSave={saveInheritRadius}
          onClose={() => setIsEditingRadius(false)}
        />
      )}
    </SettingsSection>
  );
}
