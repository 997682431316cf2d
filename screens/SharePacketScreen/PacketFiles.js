import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { ExportResults } from '../../components/ui/ExportResults';
import { FormScreen } from '../../components/ui/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { describeOmittedPhotos } from '../../models/packets/packetNotices';

export function PacketFiles({ files, omissions }) {
  const navigation = useNavigation();
  return (
    <FormScreen footer={<Button title="Done" variant="secondary" onPress={navigation.goBack} />}>
      {omissions.length > 0 && <Notice tone="error" message={describeOmittedPhotos(omissions)} />}
      <ExportResults
        files={files}
        canPreview={false}
        hint="Your colleague opens each file with Field Notes Capture, or with Import packet in its Settings."
      />
    </FormScreen>
  );
}
