import { CameraView } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';

// `zoom` is a fraction of the lens's maximum, which expo-camera does not report. These are typical.
const IOS_MAX_ZOOM_FACTOR = 128;
const ANDROID_MAX_ZOOM_FACTOR = 8;

// The scale is exponential on iOS and linear on Android.
function getZoom(zoomFactor) {
  if (Platform.OS === 'ios') {
    return Math.log(zoomFactor) / Math.log(IOS_MAX_ZOOM_FACTOR);
  }
  return zoomFactor === 1 ? 0 : Math.min(1, zoomFactor / ANDROID_MAX_ZOOM_FACTOR);
}

export function Viewfinder({ ref, isFlashOn, isTorchOn, zoomFactor, onReady, onError }) {
  return (
    <CameraView
      ref={ref}
      style={StyleSheet.absoluteFill}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isTorchOn}
      zoom={getZoom(zoomFactor)}
      mute
      // The app is locked to portrait, so iOS must take the orientation from the accelerometer.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
