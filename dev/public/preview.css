html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus outline around a text field. */
input,
textarea {
  outline: none;
}

/*
 * On a phone, a covered screen keeps its layout. On the web, React Navigation hides it with
 * `display: none`, so a scroll event that ends afterwards reports offset 0 to its list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * react-native-web renders a list in a modal without a scroll view if another list contains the
 * modal. A phone scrolls it.
 */
[aria-modal='true'] > div {
  overflow-y: auto;
}

/* On the web, gesture-handler disables touch scrolling of the draggable list. A phone scrolls it. */
[aria-label='Report order'] {
  touch-action: pan-y !important;
}

[data-testid^='drag-handle'] {
  touch-action: none !important;
}

/* The browser would take a touch drag for a page zoom or for back navigation. */
[data-testid='markup-canvas'] {
  touch-action: none;
}

dialog {
  width: 280px;
  padding: 20px 0 0;
  border: none;
  border-radius: 14px;
  outline: none;
  background: #f7f7f7;
  color: #1f2328;
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

dialog h2 {
  margin: 0 16px 4px;
  font-size: 17px;
}

dialog p {
  margin: 0 16px 18px;
  white-space: pre-line;
}

dialog button {
  display: block;
  width: 100%;
  min-height: 48px;
  border: none;
  border-top: 1px solid #d9dce0;
  outline: none;
  background: none;
  color: #0062cc;
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}

dialog button:active,
dialog button:focus-visible {
  background: #e3e3e3;
}

dialog button.cancel {
  font-weight: 700;
}

dialog button.destructive {
  color: #b8262f;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
