import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { LoadingState } from '../../components/ui/LoadingState';
import { usePacketFile } from '../../hooks/packets/usePackets';
import { OutcomeScreen } from './OutcomeScreen';
import { PacketReview } from './PacketReview';

/** Holds the packet at `uri` in memory while it is mounted. */
export function PacketFileView({ uri, onImported }) {
  const navigation = useNavigation();
  const { packet, errorMessage } = usePacketFile(uri);
  if (errorMessage) {
    return (
      <OutcomeScreen
        icon="alert-circle-outline"
        title="Nothing was imported"
        message={errorMessage}
        footer={<Button title="Close" onPress={navigation.goBack} />}
      />
    );
  }
  return packet ? <PacketReview packet={packet} onImported={onImported} /> : <LoadingState />;
}
