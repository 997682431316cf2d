import { assertButtonCount } from '../shared/assertButtonCount';

/** A dialog stays open until a button press is queued, before or after it is shown. */
export function createNodeDialogs() {
  const shownDialogs = [];
  const queuedLabels = [];
  const labelResolvers = [];

  function waitForLabel() {
    return queuedLabels.length > 0
      ? queuedLabels.shift()
      : new Promise((resolve) => labelResolvers.push(resolve));
  }

  return {
    async showDialog({ title, message, buttons }) {
      assertButtonCount(buttons);
      shownDialogs.push({ title, message, buttons });
      const label = await waitForLabel();
      if (label === null) {
        return null;
      }
      const pressedButton = buttons.find((button) => button.label === label);
      if (!pressedButton) {
        throw new Error(`The dialog has no such button: title=${title}, label=${label}`);
      }
      return pressedButton.value;
    },

    // Test controls
    /** Presses the button `label` in the open dialog, or else in the next one. null dismisses it. */
    queueButtonPress(label) {
      if (labelResolvers.length > 0) {
        const resolveLabel = labelResolvers.shift();
        resolveLabel(label);
      } else {
        queuedLabels.push(label);
      }
    },
    getShownDialogs: () => [...shownDialogs],
  };
}
