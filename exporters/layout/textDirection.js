// Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms.
const RTL_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function hasRtlCharacter(text) {
  return RTL_PATTERN.test(text);
}

/** Returns whether the first letter of `text` belongs to a right-to-left script. */
export function isRtlText(text) {
  return hasRtlCharacter(text) && hasRtlCharacter(text.match(/\p{L}/u)?.[0] ?? '');
}
