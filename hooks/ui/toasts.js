import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { classifyWriteError } from '../../utils/diskSpace';
import { logError } from '../../utils/logError';
import { UserError } from '../../utils/UserError';

const DEFAULT_ERROR_MESSAGE = 'That didn’t work. Please try again.';

export function showSuccessToast(message) {
  showToast('success', message);
}

export function showErrorToast(message) {
  showToast('error', message);
}

/** Logs `error` and shows its message as a toast. Ignores a cancellation. */
export function reportError(fileSystem, error) {
  if (error.name !== 'AbortError') {
    showErrorToast(logWriteError(fileSystem, error));
  }
}

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Returns the message of a UserError, otherwise `defaultMessage`. */
export function getErrorMessage(error, defaultMessage) {
  return error instanceof UserError ? error.message : defaultMessage;
}

/** Logs the `error` of an operation that writes, and returns its message for the user. */
export function logWriteError(fileSystem, error, defaultMessage = DEFAULT_ERROR_MESSAGE) {
  const classifiedError = classifyWriteError(fileSystem, error);
  logError(classifiedError);
  return getErrorMessage(classifiedError, defaultMessage);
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
