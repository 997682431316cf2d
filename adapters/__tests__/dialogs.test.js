import { Alert } from 'react-native';
import { dialogs } from '../dialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = dialogs.showDialog({
    title: 'Delete?',
    buttons: [{ label: 'Delete', value: 'delete' }],
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

it('resolves with the value of the pressed button', async () => {
  const { result, buttons } = openDialog();

  buttons.find(({ text }) => text === 'Delete').onPress();

  expect(await result).toBe('delete');
});

it('resolves with null when dismissed', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});
