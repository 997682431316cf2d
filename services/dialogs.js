// A prompt is a native dialog or picker. Code cannot close one, so a link waits until it has closed.
import { waitForTimer } from '../utils/waitForTimer';

/** Returns `promise`, and counts it as an open prompt until it settles. */
export function trackPrompt({ openPrompts }, promise) {
  openPrompts.add(promise);
  return promise.finally(() => openPrompts.delete(promise));
}

/** Resolves when no prompt is open, and the answer to the last one has started its write. */
export async function waitForPrompts({ openPrompts }) {
  while (openPrompts.size > 0) {
    await Promise.allSettled(openPrompts);
    await waitForTimer(0);
  }
}

/** Shows `dialog`, and resolves to the `value` of the pressed button, or null if it was dismissed. */
export function showDialog(runtime, dialog) {
  return trackPrompt(runtime, runtime.dialogs.showDialog(dialog));
}

/** Asks the user, and returns whether they pressed `confirmLabel`. */
export async function confirmDestructiveAction(
  runtime,
  { title, message, confirmLabel = 'Delete', cancelLabel = 'Cancel' },
) {
  const choice = await showDialog(runtime, {
    title,
    message,
    buttons: [
      { label: cancelLabel, value: false, style: 'cancel' },
      { label: confirmLabel, value: true, style: 'destructive' },
    ],
  });
  return choice === true;
}

export function confirmDiscardingChanges(runtime) {
  return confirmDestructiveAction(runtime, {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}
