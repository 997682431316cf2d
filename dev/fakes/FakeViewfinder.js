import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { drawSampleScene } from '../sampleData/drawSampleScene';

const START_DELAY_MS = 300;
const SCENE_URI = `data:image/svg+xml,${encodeURIComponent(drawSampleScene({ seed: 0, width: 900, height: 1200 }))}`;

/** Shows a sample scene. It starts as the fake camera's setStartBehavior specifies. */
export function FakeViewfinder({ ref, zoomFactor, onReady, onError }) {
  const { camera } = useRuntime();
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => ({ isReady }), [isReady]);

  const startCamera = useEffectEvent(() => {
    const behavior = camera.getStartBehavior();
    if (behavior === 'ready') {
      setIsReady(true);
      onReady();
    } else if (behavior === 'error') {
      onError(new Error('Camera could not be started'));
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => startCamera(), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Image
      testID="viewfinder"
      source={{ uri: SCENE_URI }}
      style={[StyleSheet.absoluteFill, { transform: [{ scale: zoomFactor }] }]}
    />
  );
}
