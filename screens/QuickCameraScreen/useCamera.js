import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useBlurListener } from '../../hooks/ui/useBlurListener';
import { logError } from '../../utils/logError';

const START_TIMEOUT_MS = 10_000;

/**
 * Asks for the camera permission, and tracks the start of the Viewfinder that gets `viewfinderProps`.
 * `status` is 'prompting', 'denied', 'paused', 'starting', 'ready' or 'failed'.
 */
export function useCamera() {
  const { camera } = useRuntime();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef(null);
  const [hasPermission, setHasPermission] = useState(null);
  const [startStatus, setStartStatus] = useState('starting');

  useEffect(() => {
    async function requestPermission() {
      // On Android, a request pauses the activity even if the permission is granted.
      return (await camera.hasPermission()) || camera.requestPermission();
    }
    requestPermission().then(setHasPermission, (error) => {
      logError(error);
      setHasPermission(false);
    });
  }, [camera]);

  // The user can grant the permission in the system settings.
  useEffect(() => {
    if (hasPermission !== false) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', () => {
      camera.hasPermission().then(setHasPermission, logError);
    });
    return () => subscription.remove();
  }, [camera, hasPermission]);

  const restartCamera = () => setStartStatus('starting');
  useBlurListener(restartCamera);

  const status = getStatus({ hasPermission, isFocused, startStatus });
  useEffect(() => {
    if (status !== 'starting') {
      return undefined;
    }
    const timer = setTimeout(() => setStartStatus('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const viewfinderProps = {
    ref: viewfinderRef,
    onReady: () => setStartStatus('ready'),
    onError(error) {
      logError(error);
      setStartStatus('failed');
    },
  };
  return { status, viewfinderRef, viewfinderProps, restartCamera };
}

function getStatus({ hasPermission, isFocused, startStatus }) {
  if (!hasPermission) {
    return hasPermission === null ? 'prompting' : 'denied';
  }
  // A covered screen releases the camera, which the editor's Camera button needs.
  return isFocused ? startStatus : 'paused';
}
