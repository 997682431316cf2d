import { useLayoutEffect, useRef } from 'react';
import { createEmitter } from '../../utils/createEmitter';

export const PRESS_GUARD_MS = 400;

// Emits the state object of each control that accepts a press.
const presses = createEmitter();
let lastTouchTimeMs;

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
    if (!isDestructive) {
      return undefined;
    }
    const control = controlRef.current;
    control.movedAtMs = Date.now();
    return presses.addListener((pressedControl) => {
      if (pressedControl !== control) {
        control.movedAtMs = Date.now();
      }
    });
  }, [isDestructive]);

  function handleLayout({ nativeEvent: { layout } }) {
    const control = controlRef.current;
    const position = `${layout.x},${layout.y}`;
    if (control.position !== null && control.position !== position) {
      control.movedAtMs = Date.now();
    }
    control.position = position;
  }

  function handlePress(event) {
    const control = controlRef.current;
    // A busy JavaScript thread handles the second tap late, so the touches' own times also count.
    const touchTimeMs = event?.nativeEvent?.timestamp;
    const isTooSoon = [Date.now() - control.movedAtMs, touchTimeMs - lastTouchTimeMs].some(
      isWithinGuard,
    );
    if (!(isDestructive && isTooSoon)) {
      lastTouchTimeMs = touchTimeMs;
      presses.emit(control);
      // The press event is withheld, so that it cannot become an argument of an action.
      onPress();
    }
  }

  return { onPress: handlePress, onLayout: isDestructive ? handleLayout : undefined };
}

// `durationMs` is negative after the device clock was set back, and NaN for a press without a touch.
function isWithinGuard(durationMs) {
  return durationMs >= 0 && durationMs < PRESS_GUARD_MS;
}
