import { useState } from 'react';
import { MAX_TITLE_LENGTH, normalizeSpaces } from '../../models/names';
import { TextField } from '../ui/TextField';

/**
 * A one-line field that passes its text, with spaces normalized, to `onSave` on every change. If it
 * `isRequired`, clearing it saves the `value` from before the edit.
 */
export function ReportTextField({ value, isRequired, onSave, ...fieldProps }) {
  const [edit, setEdit] = useState(null);
  const { text, previousValue } = edit ?? { text: value, previousValue: value };
  const fallbackValue = isRequired ? previousValue : '';

  function changeText(nextText) {
    setEdit({ text: nextText, previousValue });
    onSave(normalizeSpaces(nextText) || fallbackValue);
  }

  return (
    <TextField
      value={text}
      maxLength={MAX_TITLE_LENGTH}
      hint={text.length >= MAX_TITLE_LENGTH && `Maximum ${MAX_TITLE_LENGTH} characters`}
      placeholder={fallbackValue}
      returnKeyType="done"
      onChangeText={changeText}
      onBlur={() => setEdit(null)}
      {...fieldProps}
    />
  );
}
