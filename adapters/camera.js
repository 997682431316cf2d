import { Camera } from 'expo-camera';

async function hasPermission() {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

async function requestPermission() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** `viewfinder` is the ref value of a Viewfinder that has called its `onReady`. */
async function takePhoto(viewfinder) {
  // With skipProcessing, Android writes the sensor's JPEG and its EXIF orientation without a decode.
  // iOS always encodes, with `quality`.
  const { uri } = await viewfinder.takePictureAsync({ skipProcessing: true, quality: 0.9 });
  return uri;
}

export const camera = { hasPermission, requestPermission, takePhoto };
