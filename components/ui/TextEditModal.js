import { useState } from 'react';
import { useAction } from '../../hooks/ui/useAction';
import { UserError } from '../../utils/UserError';
import { Button } from './Button';
import { FormModal } from './FormModal';
import { TextField } from './TextField';

/**
 * Edits one line of text. Save awaits `onSave(runtime, text)` and closes the modal, or shows its
 * UserError under the field. Other props go to TextField.
 */
export function TextEditModal({ title, fieldTitle, initialText, onSave, onClose, ...fieldProps }) {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState(null);

  const [saveText] = useAction(async (runtime) => {
    try {
      await onSave(runtime, text);
      onClose();
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
      setErrorMessage(error.message);
    }
  });

  function changeText(typedText) {
    setText(typedText);
    setErrorMessage(null);
  }

  return (
    <FormModal title={title} hasChanges={text !== initialText} onClose={onClose}>
      <TextField
        title={fieldTitle}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={() => saveText()}
        submitBehavior="submit"
        returnKeyType="done"
        autoCorrect={false}
        autoFocus
        {...fieldProps}
      />
      <Button title="Save" onPress={saveText} />
    </FormModal>
  );
}
