import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { OutcomeScreen } from '../../components/ui/OutcomeScreen';
import { describeRestore } from '../../models/backups/backupMessages';
import { MissingPhotosNotice } from './MissingPhotosNotice';

/** If the restore `isContinued`, `result` counts only its last run. */
export function RestoreResult({ result, isContinued }) {
  const navigation = useNavigation();
  return (
    <OutcomeScreen
      icon="checkmark-circle-outline"
      title={isContinued ? 'Restore finished' : describeRestore(result)}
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
