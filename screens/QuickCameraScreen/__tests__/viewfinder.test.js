import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FakeViewfinder } from '../../../dev/fakes/FakeViewfinder';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { listPhotoCounts, openCamera, pressShutter } from '../../../dev/testing/quickCameraSteps';
import { advanceTime, changeAppState, pressControl } from '../../../dev/testing/renderApp';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

afterEach(() => jest.restoreAllMocks());

describe('the viewfinder', () => {
  const getViewfinderProps = () => screen.UNSAFE_getByType(FakeViewfinder).props;

  it.each([
    ['precise', 'GPS ±5 m'],
    ['approximate', 'Approximate ±3000 m'],
    ['none', 'Location off'],
  ])('shows the GPS status for access=%s', async (access, expectedText) => {
    runtime.location.setAccess(access);

    await openCamera(runtime);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it.each([
    ['Flash', 'isFlashOn'],
    ['Torch', 'isTorchOn'],
  ])('turns on the %s', async (name, propName) => {
    await openCamera(runtime);

    await pressControl(name, 'switch');
    await advanceTime(1000);

    expect(getViewfinderProps()[propName]).toBe(true);
  });

  it('zooms with a pinch', async () => {
    await openCamera(runtime);

    act(() =>
      fireGestureHandler(getByGestureTestId('camera-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
      ]),
    );

    expect(getViewfinderProps().zoomFactor).toBe(2);
  });

  it('explains a denied permission', async () => {
    runtime.camera.setPermission(false);

    await openCamera(runtime);

    expect(await screen.findByText('Camera access is off')).toBeVisible();
  });

  it('shows library photos while the permission is denied', async () => {
    runtime.camera.setPermission(false);
    await openCamera(runtime);

    await pressControl('Library');

    expect(await screen.findByText('2 of 12 photos')).toBeVisible();
  });

  it('starts after the permission is granted in the system settings', async () => {
    runtime.camera.setPermission(false);
    await openCamera(runtime);

    runtime.camera.setPermission(true);
    await changeAppState('active');
    await pressShutter(1);

    expect(await listPhotoCounts(runtime)).toEqual([1]);
  });

  it('disables the shutter until the camera is ready', async () => {
    runtime.camera.setStartBehavior('pending');

    await openCamera(runtime);

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it.each(['error', 'pending'])('offers another try after startBehavior=%s', async (behavior) => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    runtime.camera.setStartBehavior(behavior);
    await openCamera(runtime);
    await advanceTime(10_000);
    await screen.findByText('The camera did not start');

    runtime.camera.setStartBehavior('ready');
    await pressControl('Try again');
    await pressShutter(1);

    expect(await listPhotoCounts(runtime)).toEqual([1]);
  });
});
