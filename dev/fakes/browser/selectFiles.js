/** Opens the browser's file chooser and returns the selected Files, or none if it is cancelled. */
export async function selectFiles({ accept = '', multiple = false } = {}) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept, multiple });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return [...input.files];
}
