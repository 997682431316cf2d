import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ExportFooter } from '../../components/ui/ExportFooter';
import { ExportResults } from '../../components/ui/ExportResults';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDataExport } from '../../hooks/settings/useSettings';
import { useAction } from '../../hooks/ui/useAction';
import { formatCount } from '../../utils/formatCount';
import { DeleteAllDataButton } from './DeleteAllDataButton';
import { SettingsSection } from './SettingsSection';

export function DataSection() {
  const navigation = useNavigation();
  const [includePhotos, setIncludePhotos] = useState(false);
  const exportJob = useDataExport({ includePhotos });
  const { result, isRunning: isExporting } = exportJob;

  const [pickPacket, isPicking] = useAction(async ({ documentPicker }) => {
    const uri = await documentPicker.pickFile();
    if (uri !== null) {
      navigation.navigate('ImportReview', { uri });
    }
  });

  return (
    <SettingsSection title="Your data">
      <Notice message="Your data exists only on this phone. Export it to keep a copy." />
      <SwitchRow
        title="Include photos"
        subtitle="The export becomes a zip with the JSON file and full-size photos."
        value={includePhotos}
        onValueChange={setIncludePhotos}
      />
      <ExportFooter exportJob={exportJob} title="Export all data as JSON" />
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
