import { CaptureWidget } from './CaptureWidget';

/** Draws the Android widget when it is added, updated or resized. Native code handles its taps. */
export async function handleWidgetTask({ renderWidget }) {
  renderWidget(<CaptureWidget />);
}
