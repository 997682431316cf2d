import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { formatLocalDate, getLocalDate } from '../../models/captureTime';
import { FilterChip } from './FilterChip';

/**
 * One end of a date range. `localDate` is `YYYY-MM-DD` or null. The picker opens at `initialDate`,
 * or at today if that is null.
 */
export function DateFilter({ title, localDate, initialDate, onChange }) {
  const { DatePicker } = useRuntime();
  // The Date is state because Android's picker reopens whenever its value changes.
  const [pickerDate, setPickerDate] = useState(null);

  function selectDate(date) {
    setPickerDate(null);
    onChange(getLocalDate(date));
  }

  return (
    <>
      <FilterChip
        title={`${title} date`}
        value={localDate && `${title} ${formatLocalDate(localDate, 'd MMM yyyy')}`}
        onOpen={() => setPickerDate(initialDate ? parseISO(initialDate) : new Date())}
        onClear={() => onChange(null)}
      />
      {pickerDate && (
        <DatePicker
          value={pickerDate}
          onSelect={selectDate}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
