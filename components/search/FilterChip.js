import { Keyboard } from 'react-native';
import { ChipButton } from '../ui/ChipButton';

/** Without a `value`, it shows `title` and calls `onOpen`. With one, it shows that and calls `onClear`. */
export function FilterChip({ title, value, icon, onOpen, onClear }) {
  function openPicker() {
    Keyboard.dismiss();
    onOpen();
  }

  return value ? (
    <ChipButton
      title={value}
      label={`Remove filter ${value}`}
      icon={icon}
      trailingIcon="close"
      isDestructive
      isActive
      onPress={onClear}
    />
  ) : (
    <ChipButton
      title={title}
      label={`${title} filter`}
      trailingIcon="chevron-down"
      onPress={openPicker}
    />
  );
}
