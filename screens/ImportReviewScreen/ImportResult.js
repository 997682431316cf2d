import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { describeImport } from '../../models/packets/packetNotices';
import { formatCount } from '../../utils/formatCount';
import { OutcomeScreen } from './OutcomeScreen';

/** Reports the `result` of importPacket, and leads to the tab that lists the new items. */
export function ImportResult({ result }) {
  const navigation = useNavigation();
  const { cardIds, conflictCount, duplicateCount } = result;

  const tabName = cardIds.length > 0 ? 'Timeline' : 'Activities';
  const openTab = () => navigation.popTo('Tabs', { screen: tabName });
  const sentences = [
    conflictCount > 0 && `${formatCount(conflictCount, 'conflict')} added beside your own.`,
    duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} skipped.`,
    cardIds.length > 0 && 'Cards appear in the Timeline on the day they were captured.',
  ];
  return (
    <OutcomeScreen
      icon="checkmark-circle-outline"
      title={describeImport(result)}
      message={sentences.filter(Boolean).join(' ')}
      footer={<Button title={`Open ${tabName}`} onPress={openTab} />}
    />
  );
}
