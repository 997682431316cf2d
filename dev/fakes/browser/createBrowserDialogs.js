import { assertButtonCount } from '../shared/assertButtonCount';

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Shows a modal <dialog>, which public/preview.css styles as a phone alert. Escape dismisses it. */
export function createBrowserDialogs() {
  return {
    async showDialog({ title, message = '', buttons }) {
      assertButtonCount(buttons);
      const dialog = createElement('dialog', {
        role: 'alertdialog',
        ariaLabel: title,
        ariaDescription: message,
        tabIndex: -1,
      });
      const pressedValue = await new Promise((resolve) => {
        dialog.append(
          createElement('h2', { textContent: title }),
          createElement('p', { textContent: message }),
          ...buttons.map(({ label, value, style = '' }) =>
            createElement('button', {
              textContent: label,
              className: style,
              onclick: () => resolve(value),
            }),
          ),
        );
        dialog.addEventListener('close', () => resolve(null));
        document.body.append(dialog);
        dialog.showModal();
        // showModal focuses the first button, which may be destructive.
        dialog.focus();
      });
      dialog.close();
      dialog.remove();
      return pressedValue;
    },
  };
}
