import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroupFields } from '../../components/cards/GroupFields';
import { Screen } from '../../components/ui/Screen';
import { useQuickCapture } from '../../hooks/cards/useQuickCapture';
import { useContinuousWatch } from '../../hooks/location/useLocation';
import { isBackAction } from '../../hooks/ui/useDiscardGuard';
import { colors, sharedStyles, spacing } from '../../theme';
import { CameraControls } from './CameraControls';
import { CameraPreview } from './CameraPreview';
import { GpsStatus } from './GpsStatus';
import { LastCard } from './LastCard';
import { LightSwitch } from './LightSwitch';
import { SiteChips } from './SiteChips';
import { useCamera } from './useCamera';

export function QuickCamera({ settings }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const capture = useQuickCapture(settings);
  const camera = useCamera();
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { site, lastCard, isCardOpen, changeSite } = capture;
  // The location prompt follows the camera prompt.
  useContinuousWatch(settings.autoAttachGps && camera.status !== 'prompting');

  // Closing the screen would stop the camera before it has delivered the photo.
  usePreventRemove(capture.isTakingPhoto, ({ data: { action } }) => {
    if (!isBackAction(action)) {
      navigation.dispatch(action);
    }
  });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Screen
        errorMessage={capture.errorMessage}
        footer={<CameraControls capture={capture} camera={camera} />}
      >
        <View style={styles.topBar}>
          <View style={[sharedStyles.fill, capture.isBusy && styles.inert]}>
            {site && (
              <GroupFields
                groupId={site.groupId}
                subgroupId={site.subgroupId}
                FieldsComponent={SiteChips}
                onChange={changeSite}
              />
            )}
          </View>
          <LightSwitch title="Flash" icon="flash" isOn={isFlashOn} onChange={setIsFlashOn} />
          <LightSwitch title="Torch" icon="flashlight" isOn={isTorchOn} onChange={setIsTorchOn} />
        </View>
        <CameraPreview
          camera={camera}
          isFlashOn={isFlashOn}
          isTorchOn={isTorchOn}
          header={
            settings.autoAttachGps && site && <GpsStatus site={site} onChangeSite={changeSite} />
          }
          footer={
            lastCard && (
              <LastCard card={lastCard} cardCount={capture.cardCount} isOpen={isCardOpen} />
            )
          }
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  inert: { pointerEvents: 'none' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
  },
});
