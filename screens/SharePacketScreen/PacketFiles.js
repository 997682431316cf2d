import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { ExportResults } from '../../components/ui/ExportResults';
import { FormScreen } from '../../components/ui/FormScreen';

export function PacketFiles({ files }) {
  const navigation = useNavigation();
  return (
    <FormScreen footer={<Button title="Done" variant="secondary" onPress={navigation.goBack} />}>
      <ExportResults
        files={files}
        canPreview={false}
        hint="Your colleague opens each file with Field Notes Capture, or with Import packet in its Settings."
      />
    </FormScreen>
  );
}
