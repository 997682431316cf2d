import { useState } from 'react';
import { TextField } from '../../components/ui/TextField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLabels } from '../../hooks/settings/useSettings';
import { DEFAULT_LABELS, MAX_NAME_LENGTH } from '../../models/names';
import { setLabel } from '../../storage/settings';
import { sharedStyles } from '../../theme';

/** Edits the label of `level`, 'group' or 'subgroup', and stores it on every keystroke. */
export function LabelField({ level }) {
  const { keyValueStore, dataChanges, backgroundErrors } = useRuntime();
  const storedLabel = useLabels()[level];
  const defaultLabel = DEFAULT_LABELS[level];
  const [typedLabel, setTypedLabel] = useState(null);

  function changeLabel(label) {
    setTypedLabel(label);
    setLabel(keyValueStore, level, label).then(dataChanges.emit, backgroundErrors.emit);
  }

  return (
    <TextField
      title={`${defaultLabel} label`}
      placeholder={defaultLabel}
      value={typedLabel ?? (storedLabel === defaultLabel ? '' : storedLabel)}
      onChangeText={changeLabel}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      style={sharedStyles.fill}
    />
  );
}
