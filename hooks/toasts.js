import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { classifyWriteError } from '../utils/runWithSpaceCheck';
import { UserError } from '../utils/UserError';

export function showSuccessToast(message) {
  showToast('success', message);
}

export function showErrorToast(message) {
  showToast('error', message);
}

/** Shows the user's message for `error`, and logs it if it is unexpected. Ignores a cancellation. */
export function reportError(fileSystem, error) {
  if (error.name === 'AbortError') {
    return;
  }
  const classifiedError = classifyWriteError(fileSystem, error);
  if (classifiedError instanceof UserError) {
    showErrorToast(classifiedError.message);
  } else {
    console.error(error);
    showErrorToast('That didn’t work. Please try again.');
  }
}

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
