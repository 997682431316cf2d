import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

// Only vertical movement activates the gesture, which leaves the iOS back swipe working.
const ACTIVE_OFFSET_Y = [-4, 4];

/** Returns the list's `dragGesture`, and the shared value `hasTouchEnded` that it maintains. */
export function useDragGesture() {
  const hasTouchEnded = useSharedValue(false);
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(ACTIVE_OFFSET_Y)
        .onTouchesDown(() => {
          'worklet';
          hasTouchEnded.set(false);
        })
        .onTouchesUp(() => {
          'worklet';
          hasTouchEnded.set(true);
        })
        .onTouchesCancelled(() => {
          'worklet';
          hasTouchEnded.set(true);
        }),
    [hasTouchEnded],
  );
  return { dragGesture, hasTouchEnded };
}
