// Android's alert drops every button after the third.
const MAX_BUTTON_COUNT = 3;

export function assertButtonCount(buttons) {
  if (buttons.length > MAX_BUTTON_COUNT) {
    throw new Error(
      `A dialog has at most ${MAX_BUTTON_COUNT} buttons: buttons.length=${buttons.length}`,
    );
  }
}
