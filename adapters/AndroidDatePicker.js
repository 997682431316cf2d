import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// The library's component reopens the dialog, and resets its selection, when a callback changes.
export function AndroidDatePicker({ value, onSelect, onDismiss }) {
  const handleValueChange = useEffectEvent((event, date) => onSelect(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getValue(),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
