import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useRuntime } from '../../contexts/RuntimeContext';
import { colors } from '../../theme';
import { CameraProblem } from './CameraProblem';

const MAX_ZOOM_FACTOR = 8;

/** The zoomable image of `camera`, a result of useCamera, under `header` and `footer`. */
export function CameraPreview({ camera, isFlashOn, isTorchOn, header, footer }) {
  const { Viewfinder } = useRuntime();
  const [zoomFactor, setZoomFactor] = useState(1);
  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('camera-pinch')
        .runOnJS(true)
        .onChange(({ scaleChange }) => setZoomFactor((factor) => clampZoom(factor * scaleChange))),
    [],
  );

  if (camera.status === 'denied' || camera.status === 'failed') {
    return (
      <>
        <CameraProblem camera={camera} />
        {footer}
      </>
    );
  }
  const isRunning = camera.status === 'starting' || camera.status === 'ready';
  return (
    <GestureDetector gesture={pinchGesture}>
      <View style={styles.preview}>
        {isRunning && (
          <Viewfinder
            {...camera.viewfinderProps}
            isFlashOn={isFlashOn}
            // iOS ignores a torch that is turned on before the camera runs.
            isTorchOn={isTorchOn && camera.status === 'ready'}
            zoomFactor={zoomFactor}
          />
        )}
        <View>{header}</View>
        {footer}
      </View>
    </GestureDetector>
  );
}

function clampZoom(zoomFactor) {
  return Math.min(MAX_ZOOM_FACTOR, Math.max(1, zoomFactor));
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
});
