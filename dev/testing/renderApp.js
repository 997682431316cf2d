// Importing this module turns on Jest's fake timers, so that no timer of the app outlives its test.
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { PRESS_GUARD_MS } from '../../hooks/ui/usePressGuard';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeViewfinder } from '../fakes/FakeViewfinder';
import { waitForPendingCalls } from './trackPendingCalls';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

afterEach(cleanup);

/** Launches the whole app on the fakes of `runtime`, a result of createTestRuntime. */
export async function renderApp(runtime) {
  render(
    <App
      adapters={{ ...runtime.adapters, DatePicker: FakeDatePicker, Viewfinder: FakeViewfinder }}
    />,
  );
  await screen.findByLabelText('Timeline tab', { includeHiddenElements: true });
}

/** Simulates a process kill and the next launch. */
export async function restartApp(runtime) {
  await flushUpdates();
  screen.unmount();
  await renderApp(runtime);
}

/** Waits until the control named `name` accepts a press, and presses it. */
export async function pressControl(name, role = 'button') {
  const findControl = () => screen.findByRole(role, { name, disabled: false });
  if (isDestructive(await findControl())) {
    await advanceTime(PRESS_GUARD_MS);
  }
  fireEvent.press(await findControl());
  await flushUpdates();
}

/** Presses the button `name` at once, as the second tap of a double tap does. */
export async function pressImmediately(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

function isDestructive(element) {
  return element !== null && (element.props.isDestructive ?? isDestructive(element.parent));
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
  await flushUpdates();
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Advances Jest's fake clock, and renders the resulting updates. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets file work and the queries that follow it finish, and renders the resulting updates. */
export async function flushUpdates() {
  await act(waitForPendingCalls);
  await advanceTime(1);
}

/** Presses the native header's back button of the top screen. */
export async function pressBack() {
  const nativeScreens = screen.UNSAFE_root.findAll((node) => node.props.onHeaderBackButtonClicked);
  await act(async () => nativeScreens.at(-1).props.onHeaderBackButtonClicked());
  await flushUpdates();
}

/** Moves the app to the 'active' or the 'background' state. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
  await flushUpdates();
}

export async function emitUrl({ linking }, url) {
  await act(async () => linking.emitUrl(url));
  await flushUpdates();
}
