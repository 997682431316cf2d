import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { colors, sharedStyles } from '../../theme';
import { CardModeSwitch } from './CardModeSwitch';

const SHUTTER_SIZE = 88;

/** The buttons below the viewfinder. `capture` is from useQuickCapture, and `camera` from useCamera. */
export function CameraControls({ capture, camera }) {
  const navigation = useNavigation();
  const { isBusy } = capture;
  return (
    <>
      <View style={sharedStyles.row}>
        <ActionButton
          title="Add note"
          icon="create-outline"
          style={styles.sideButton}
          disabled={isBusy || !capture.lastCard}
          onPress={capture.addNote}
        />
        <Touchable
          label="Take photo"
          disabled={isBusy || camera.status !== 'ready'}
          style={styles.shutter}
          onPress={() => capture.takePhoto(camera.viewfinderRef.current)}
        >
          <Icon name="camera" size={40} color={colors.onPrimary} />
        </Touchable>
        <ActionButton
          title="Next card"
          icon="arrow-forward"
          style={styles.sideButton}
          disabled={isBusy || !capture.isCardOpen}
          onPress={capture.closeCard}
        />
      </View>
      <View style={styles.bottomRow}>
        <ActionButton
          title="Library"
          icon="images-outline"
          disabled={isBusy}
          onPress={capture.pickPhotos}
        />
        <CardModeSwitch
          disabled={isBusy}
          value={capture.isOneCardPerPhoto}
          onValueChange={capture.changeOneCardPerPhoto}
        />

        <Button title="Done" variant="secondary" disabled={isBusy} onPress={navigation.goBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    borderColor: colors.text,
    borderWidth: 3,
    backgroundColor: colors.primary,
  },
  sideButton: { ...sharedStyles.panel, flex: 1, minHeight: 68 },
  bottomRow: { ...sharedStyles.row, justifyContent: 'space-between' },
});
