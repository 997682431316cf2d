import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { classifyWriteError } from '../../utils/diskSpace';
import { UserError } from '../../utils/UserError';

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

/** Returns the message of a UserError. It logs any other `error`, and returns `defaultMessage`. */
export function getFailureMessage(error, defaultMessage) {
  if (error instanceof UserError) {
    return error.message;
  }
  console.error(error);
  return defaultMessage;
}

/**
 * Returns `scheduleToast(message)`, whose toast appears when the calling modal has unmounted. A toast
 * shown earlier would close with the modal's own ToastHost.
 */
export function useUnmountToast() {
  const messageRef = useRef(null);
  useEffect(
    () => () => {
      if (messageRef.current) {
        showSuccessToast(messageRef.current);
      }
    },
    [],
  );
  return function scheduleToast(message) {
    messageRef.current = message;
  };
}
