import { useState } from 'react';
import { MAX_TITLE_LENGTH, normalizeSpaces } from '../../models/names';
import { TextField } from '../ui/TextField';

/**
 * A one-line field that passes its text, with spaces normalized, to `onSave` on every change. If it
 * `isRequired`, clearing it saves the `value` from before the edit.
 */
export function ReportTextField({ value, isRequired, onSave, ...fieldProps }) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  const fallbackValue = isRequired ? previousValue : '';

  function changeText(nextText) {
    setText(nextText);
    onSave(normalizeSpaces(nextText) || fallbackValue);
  }

  function finishEditing() {
    const finalValue = normalizeSpaces(text) || fallbackValue;
    setPreviousValue(finalValue);
    if (finalValue !== text) {
      changeText(finalValue);
    }
  }

  return (
    <TextField
      value={text}
      maxLength={MAX_TITLE_LENGTH}
      hint={text.length >= MAX_TITLE_LENGTH && `Maximum ${MAX_TITLE_LENGTH} characters`}

      placeholder={fallbackValue}
      returnKeyType="done"
      onChangeText={changeText}
      onBlur={finishEditing}
      {...fieldProps}
    />
  );
}
