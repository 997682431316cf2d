import { useRef } from 'react';

/**
 * Tracks the cursor of the input that holds `text`. `insertAtCursor(value)` returns
 * `insertValue(text, offset, value)`, where `offset` is the end of `text` until `setCursorOffset` is
 * called.
 */
export function useCursorInsertion(text, insertValue) {
  const offsetRef = useRef(null);

  function setCursorOffset(offset) {
    offsetRef.current = offset;
  }

  function insertAtCursor(value) {
    const nextText = insertValue(text, offsetRef.current ?? text.length, value);
    if (offsetRef.current !== null) {
      offsetRef.current += nextText.length - text.length;
    }
    return nextText;
  }

  return { setCursorOffset, insertAtCursor };
}
