import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { LoadingState } from '../../components/LoadingState';
import { usePacketFile } from '../../hooks/usePacketFile';
import { PacketReview } from './PacketReview';

/** Holds the packet at `uri` in memory while it is mounted. */
export function PacketFileView({ uri, onImported }) {
  const navigation = useNavigation();
  const { packet, errorMessage } = usePacketFile(uri);
  if (errorMessage) {
    return (
      <FormScreen footer={<Button title="Close" onPress={navigation.goBack} />}>
        <EmptyState
          icon="alert-circle-outline"
          title="Nothing was imported"
          message={errorMessage}
        />
      </FormScreen>
    );
  }
  return packet ? <PacketReview packet={packet} onImported={onImported} /> : <LoadingState />;
}
