import { useEffect, useRef } from 'react';
import { showSuccessToast } from './toasts';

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
