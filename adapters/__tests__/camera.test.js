import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { camera } from '../camera';
import { Viewfinder } from '../Viewfinder';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  CameraView: jest.fn(() => null),
}));

function renderCameraProps(props) {
  render(<Viewfinder zoomFactor={1} {...props} />);
  return CameraView.mock.lastCall[0];
}

it('reads the permission without a prompt', async () => {
  expect(await camera.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the answer to the permission prompt', async () => {
  expect(await camera.requestPermission()).toBe(true);
});

it('returns the URI of an unprocessed photo', async () => {
  const takePictureAsync = jest.fn(async () => ({ uri: 'file:///cache/Camera/1.jpg' }));

  expect(await camera.takePhoto({ takePictureAsync })).toBe('file:///cache/Camera/1.jpg');
  expect(takePictureAsync).toHaveBeenCalledWith({ skipProcessing: true, quality: 0.9 });
});

it('orients photos by how the phone is held', () => {
  expect(renderCameraProps().responsiveOrientationWhenOrientationLocked).toBe(true);
});

it('turns on the flash and the torch', () => {
  expect(renderCameraProps({ isFlashOn: true, isTorchOn: true })).toMatchObject({
    flash: 'on',
    enableTorch: true,
  });
});

it.each([
  [1, { ios: 0, android: 0 }],
  [2, { ios: 1 / 7, android: 0.25 }],
])('maps zoomFactor=%d to the scale of the platform', (zoomFactor, expectedZooms) => {
  expect(renderCameraProps({ zoomFactor }).zoom).toBeCloseTo(Platform.select(expectedZooms));
});

it('passes a mount error on as an Error', () => {
  const onError = jest.fn();

  renderCameraProps({ onError }).onMountError({ message: 'Camera could not be started' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera could not be started'));
});
