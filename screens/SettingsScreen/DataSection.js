import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { DeleteAllDataButton } from './DeleteAllDataButton';
import { SettingsSection } from './SettingsSection';

export function DataSection() {
  const navigation = useNavigation();

  const [pickPacket, isPicking] = useAction(async ({ documentPicker }) => {
    const uri = await documentPicker.pickFile();
    if (uri !== null) {
      navigation.navigate('ImportReview', { uri });
    }
  });

  return (
    <SettingsSection title="Your data">
      <Notice message="Your data exists only on this phone. Export it to keep a copy." />
      <Button
        title="Import packet"
        icon="download-outline"
        variant="secondary"
        disabled={isPicking}
        onPress={pickPacket}
      />
      <DeleteAllDataButton />
    </SettingsSection>
  );
}
