import { UserError } from '../../utils/UserError';

/** Returns whether to repeat the write of a camera photo, which failed with `error`. */
export async function confirmRetry({ dialogs }, error) {
  const choice = await dialogs.showDialog({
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

export async function explainCameraDenial({ dialogs, linking }) {
  const shouldOpenSettings = await dialogs.showDialog({
    title: 'Camera access is off',
    message:
      'To take photos, allow the camera in your phone’s settings. You can still add photos from your library.',
    buttons: [
      { label: 'Not now', value: false, style: 'cancel' },
      { label: 'Open settings', value: true },
    ],
  });
  if (shouldOpenSettings) {
    await linking.openSystemSettings();
  }
}
