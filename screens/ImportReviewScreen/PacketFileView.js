import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { LoadingState } from '../../components/ui/LoadingState';
import { OutcomeScreen } from '../../components/ui/OutcomeScreen';
import { usePacketQuery } from '../../hooks/packets/usePackets';
import { getErrorMessage } from '../../hooks/ui/toasts';
import { PacketReview } from './PacketReview';

/** Holds the packet at `uri` in memory while it is mounted. */
export function PacketFileView({ uri, onImported }) {
  const navigation = useNavigation();
  const { data: packet, error } = usePacketQuery(uri);
  if (error) {
    return (
      <OutcomeScreen
        icon="alert-circle-outline"
        title="Nothing was imported"
        message={getErrorMessage(error, 'This file could not be opened.')}
        footer={<Button title="Close" onPress={navigation.goBack} />}
      />
    );
  }
  return packet ? <PacketReview packet={packet} onImported={onImported} /> : <LoadingState />;
}
