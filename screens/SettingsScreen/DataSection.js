import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ExportFooter } from '../../components/ui/ExportFooter';
import { ExportResults } from '../../components/ui/ExportResults';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDataExport } from '../../hooks/settings/useSettings';
import { useAction } from '../../hooks/ui/useAction';
import { getFileRoute } from '../../services/backups/restoreSources';
import { trackPrompt } from '../../services/dialogs';
import { formatCount } from '../../utils/formatCount';
import { DeleteAllDataButton } from './DeleteAllDataButton';
import { SettingsSection } from './SettingsSection';

export function DataSection() {
  const navigation = useNavigation();
  const [includePhotos, setIncludePhotos] = useState(true);
  const exportJob = useDataExport({ includePhotos });
  const { result, isRunning: isExporting } = exportJob;

  const [pickPacket, isPicking] = useAction(async (runtime) => {
    const uri = await trackPrompt(runtime, runtime.documentPicker.pickFile());
    if (uri !== null) {
      const { name, params } = await getFileRoute(runtime, uri);
      navigation.navigate(name, params);
    }
  });

  return (
    <SettingsSection title="Your data">
      <SwitchRow
        title="Include photos"
        subtitle="The export becomes a zip with the JSON file and full-size photos."
        value={includePhotos}
        onValueChange={setIncludePhotos}
      />
      <ExportFooter exportJob={exportJob} title="Export all data as JSON" variant="secondary" />
      {result?.missingPhotoCount > 0 && (
        <Notice
          tone="error"
          message={`The export lacks ${formatCount(result.missingPhotoCount, 'photo')} that could not be read.`}
        />
      )}
      {result && <ExportResults files={result.files} />}
      <Button
        title="Import packet"
        icon="download-outline"
        variant="secondary"
        disabled={isPicking}
        onPress={pickPacket}
      />
      <DeleteAllDataButton disabled={isExporting} />
    </SettingsSection>
  );
}
