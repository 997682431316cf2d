import { UserError } from '../../utils/UserError';
import { showDialog } from '../dialogs';

/** Returns whether to repeat the write of a camera photo, which failed with `error`. */
export async function confirmRetry(runtime, error) {
  const choice = await showDialog(runtime, {
    title: 'The photo is not saved yet',
    message:
      error instanceof UserError
        ? `${error.message}. Free some space on this phone, then try again.`
        : 'Try again to keep it.',
    buttons: [
      { label: 'Discard photo', value: 'discard', style: 'destructive' },
      { label: 'Try again', value: 'retry' },
    ],
  });
  return choice !== 'discard';
}

export async function explainCameraDenial(runtime) {
  const shouldOpenSettings = await showDialog(runtime, {
    title: 'Camera access is off',
    message:
      'To take photos, allow the camera in your phone’s settings. You can still add photos from your library.',
    buttons: [
      { label: 'Not now', value: false, style: 'cancel' },
      { label: 'Open settings', value: true },
    ],
  });
  if (shouldOpenSettings) {
    await runtime.linking.openSystemSettings();
  }
}
