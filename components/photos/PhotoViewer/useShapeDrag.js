import { useRef, useState } from 'react';
import { buildShape } from '../../../models/photos/markup';

// A shorter drag is an accidental touch.
const MIN_DRAG_DISTANCE = 16;

/**
 * Returns the `dragProps` of a view that has the photo's bounds, and the `draggedShape` to preview, or
 * null. `onDraw(shape)` is called when a drag ends.
 */
export function useShapeDrag(shapeType, onDraw) {
  const [draggedShape, setDraggedShape] = useState(null);
  const sizeRef = useRef(null);
  const startTouchRef = useRef(null);

  // A second finger cancels the drag, so that an attempt to pinch draws nothing.
  function startDrag({ nativeEvent: { touches, locationX, locationY, pageX, pageY } }) {
    startTouchRef.current = { isCancelled: touches.length > 1, locationX, locationY, pageX, pageY };
  }

  // Outside the view, Android reports locationX relative to another view, so this uses pageX.
  function getShape({ nativeEvent: touch }) {
    const { isCancelled, locationX, locationY, pageX, pageY } = startTouchRef.current;
    const [deltaX, deltaY] = [touch.pageX - pageX, touch.pageY - pageY];
    if (isCancelled || Math.hypot(deltaX, deltaY) < MIN_DRAG_DISTANCE) {
      return null;
    }
    const start = { x: locationX, y: locationY };
    const end = { x: locationX + deltaX, y: locationY + deltaY };
    return buildShape(shapeType, { start, end }, sizeRef.current);
  }

  function endDrag(event) {
    const shape = getShape(event);
    setDraggedShape(null);
    if (shape) {
      onDraw(shape);
    }
  }

  return {
    draggedShape,
    dragProps: {
      onLayout({ nativeEvent }) {
        sizeRef.current = nativeEvent.layout;
      },
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderStart: startDrag,
      onResponderMove: (event) => setDraggedShape(getShape(event)),
      onResponderRelease: endDrag,
      onResponderTerminate: () => setDraggedShape(null),
    },
  };
}
