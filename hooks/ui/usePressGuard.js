import { useLayoutEffect, useRef } from 'react';

export const PRESS_GUARD_MS = 400;

let lastPress = { control: null, timeMs: -Infinity };

function isRecent(timeMs) {
  // The age is negative after the device clock was set back.
  const ageMs = Date.now() - timeMs;
  return ageMs >= 0 && ageMs < PRESS_GUARD_MS;
}

/**
 * Returns the `onPress` and `onLayout` props of a control. If `isDestructive`, the control ignores a
 * press for PRESS_GUARD_MS after it appears or moves, so that the second tap of a double tap cannot
 * reach it.
 *
 * A press on another control counts as a move, because it can move an ancestor or close a modal
 * above, and neither causes a layout event.
 */
export function usePressGuard(onPress, isDestructive) {
  const controlRef = useRef({ movedAtMs: null, position: null });

  useLayoutEffect(() => {
    controlRef.current.movedAtMs = Date.now();
  }, [isDestructive]);

  function handleLayout({ nativeEvent: { layout } }) {
    const control = controlRef.current;
    const position = `${layout.x},${layout.y}`;
    if (control.position !== null && control.position !== position) {
      control.movedAtMs = Date.now();
    }
    control.position = position;
  }

  function handlePress() {
    const control = controlRef.current;
    const hasMoved =
      isRecent(control.movedAtMs) || (lastPress.control !== control && isRecent(lastPress.timeMs));
    if (!isDestructive || !hasMoved) {
      lastPress = { control, timeMs: Date.now() };
      // The press event is withheld, so that it cannot become an argument of an action.
      onPress();
    }
  }

  return { onPress: handlePress, onLayout: isDestructive ? handleLayout : undefined };
}
