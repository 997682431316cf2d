import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl } from './renderApp';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 300 } } };

/** Opens the markup editor of the viewed photo, which it shows at 400 by 300 points. */
export async function openMarkupEditor() {
  await pressControl('Mark up');
  fireEvent(screen.getByTestId('photo-viewport'), 'layout', LAYOUT_EVENT);
  fireEvent(screen.getByTestId('markup-canvas'), 'layout', LAYOUT_EVENT);
}

/** Drags in the markup editor from `start` to `end`, each `[x, y]` in points from the photo's corner. */
export async function dragShape(start, end, { touchCount = 1 } = {}) {
  const buildEvent = ([x, y]) => ({
    nativeEvent: {
      locationX: x,
      locationY: y,
      pageX: x + 16,
      pageY: y + 120,
      touches: Array(touchCount).fill({}),
    },
  });
  const canvas = screen.getByTestId('markup-canvas');
  fireEvent(canvas, 'responderStart', buildEvent(start));
  fireEvent(canvas, 'responderMove', buildEvent(end));
  fireEvent(canvas, 'responderRelease', buildEvent(end));
  await flushUpdates();
}
