/** Asks the user, and returns whether they pressed `confirmLabel`. */
export async function confirmDestructiveAction(
  { dialogs },
  { title, message, confirmLabel = 'Delete', cancelLabel = 'Cancel' },
) {
  const choice = await dialogs.showDialog({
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
