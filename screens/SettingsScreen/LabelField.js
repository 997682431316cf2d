import { TextField } from '../../components/ui/TextField';
import { useLabelForm } from '../../hooks/settings/useSettings';
import { DEFAULT_LABELS, MAX_NAME_LENGTH } from '../../models/names';
import { sharedStyles } from '../../theme';

/** Edits the label of `level`, 'group' or 'subgroup', and stores it on every keystroke. */
export function LabelField({ level }) {
  const { label, changeLabel, errorMessage } = useLabelForm(level);
  const defaultLabel = DEFAULT_LABELS[level];

  return (
    <TextField
      title={`${defaultLabel} label`}
      placeholder={defaultLabel}
      value={label}
      error={errorMessage}
      onChangeText={changeLabel}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      style={sharedStyles.fill}
    />
  );
}
