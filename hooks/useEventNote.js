import { useRef, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { saveEventNote } from '../services/saveEventNote';
import { UserError } from '../utils/UserError';

/**
 * Holds the typed `note` of `event`, and persists it on every change. `flushNote()` retries a
 * failed write, reloads the queries, and resolves to whether the typed note is stored.
 */
export function useEventNote(event) {
  const runtime = useRuntime();
  const [note, setNote] = useState(event.note ?? '');
  const [errorMessage, setErrorMessage] = useState(null);
  const lastWriteRef = useRef(Promise.resolve(true));

  async function writeNote(text) {
    try {
      await saveEventNote(runtime, event.id, text);
      setErrorMessage(null);
      return true;
    } catch (error) {
      setErrorMessage(error instanceof UserError ? error.message : 'This note could not be saved');
      return false;
    }
  }

  function changeNote(text) {
    setNote(text);
    lastWriteRef.current = writeNote(text);
  }

  async function flushNote() {
    const isStored = (await lastWriteRef.current) || (await writeNote(note));
    runtime.dataChanges.emit();
    return isStored;
  }

  return { note, errorMessage, changeNote, flushNote };
}
