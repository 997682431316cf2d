import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { classifyWriteError } from '../utils/diskSpace';
import { getFailureMessage } from './getFailureMessage';

export function showSuccessToast(message) {
  showToast('success', message);
}

/** Shows the user's message for `error`, and logs it if it is unexpected. Ignores a cancellation. */
export function reportError(fileSystem, error) {
  if (error.name === 'AbortError') {
    return;
  }
  const classifiedError = classifyWriteError(fileSystem, error);
  showToast('error', getFailureMessage(classifiedError, 'That didn’t work. Please try again.'));
}

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
