import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAction } from '../../hooks/ui/useAction';

/** Explains why `camera`, a result of useCamera, shows no image. */
export function CameraProblem({ camera }) {
  const [openSystemSettings] = useAction(({ linking }) => linking.openSystemSettings());
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {camera.status === 'denied' ? (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="Allow the camera in your phone’s settings, or add photos from your library."
        >
          <Button title="Open settings" onPress={openSystemSettings} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title="The camera did not start"
          message="Another app may be using it. Your photos so far are saved."
        >
          <Button title="Try again" onPress={camera.restartCamera} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
