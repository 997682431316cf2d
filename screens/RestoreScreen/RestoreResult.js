import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { OutcomeScreen } from '../../components/ui/OutcomeScreen';
import { describeRestore } from '../../models/backups/backupMessages';
import { MissingPhotosNotice } from './MissingPhotosNotice';

export function RestoreResult({ result }) {
  const navigation = useNavigation();
  return (
    <OutcomeScreen
      icon="checkmark-circle-outline"
      title={describeRestore(result)}
      footer={
        <Button
          title="Open Timeline"
          onPress={() => navigation.popTo('Tabs', { screen: 'Timeline' })}
        />
      }
    >
      <MissingPhotosNotice photoCount={result.missingPhotoCount} />
    </OutcomeScreen>
  );
}
