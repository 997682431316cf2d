import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { logWriteError } from './toasts';

const RETRY_DELAY_MS = 3000;

/**
 * Saves fields as the user edits them, with `saveFields(runtime, fields)`. Returns:
 *
 * - `edits`: the edited fields, to lay over the stored ones, so that input never waits for a write.
 * - `changeFields(fields)`: shows and saves an edit. It resolves like `flushEdits`.
 * - `flushEdits()`: saves the unsaved fields now, and resolves to whether that succeeded.
 * - `clearSavedEdits()`: empties `edits`, unless one is unsaved.
 * - `errorMessage`: why the last write failed, or null.
 *
 * A failed write keeps its edit, and is retried with the next change, on a timer and on unmounting.
 */
export function useAutoSave(saveFields) {
  const runtime = useRuntime();
  const [edits, setEdits] = useState({});
  const [errorMessage, setErrorMessage] = useState(null);
  const unsavedFieldsRef = useRef(null);

  async function flushEdits() {
    const fields = unsavedFieldsRef.current;
    if (fields === null) {
      return true;
    }
    try {
      await saveFields(runtime, fields);
    } catch (error) {
      const reason = logWriteError(runtime.fileSystem, error, 'Trying again…');
      setErrorMessage(`This change is not saved. ${reason}`);
      return false;
    }
    if (unsavedFieldsRef.current === fields) {
      unsavedFieldsRef.current = null;
    }
    setErrorMessage(null);
    return true;
  }

  function changeFields(fields) {
    setEdits((previousEdits) => ({ ...previousEdits, ...fields }));
    unsavedFieldsRef.current = { ...unsavedFieldsRef.current, ...fields };
    return flushEdits();
  }

  function clearSavedEdits() {
    if (unsavedFieldsRef.current === null) {
      setEdits({});
    }
  }

  const retrySave = useEffectEvent(flushEdits);
  const hasFailed = errorMessage !== null;
  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const timer = setInterval(() => retrySave(), RETRY_DELAY_MS);
    return () => {
      clearInterval(timer);
      retrySave();
    };
  }, [hasFailed]);

  return { edits, changeFields, flushEdits, clearSavedEdits, errorMessage };
}
