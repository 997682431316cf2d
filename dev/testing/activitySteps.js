import { screen, waitFor } from '@testing-library/react-native';
import { enterText, openTab, pressControl, renderApp } from './renderApp';

/** Launches the app, and enters `title` in the New activity form. */
export async function openActivityForm(runtime, title) {
  await renderApp(runtime);
  await openTab('Activities');
  await pressControl('New activity');
  await enterText('Activity title', title);
}

/** Opens the activity `title` from any tab. */
export async function openActivity(title) {
  await openTab('Activities');
  await pressControl(title);
}

export async function closeEventSheet() {
  await pressControl('Done');
  await waitForSheetToClose();
}

export function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryAllByLabelText('Event note').length).toBe(0));
}
