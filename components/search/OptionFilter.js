import { useState } from 'react';
import { ModalScreen } from '../ui/ModalScreen';
import { OptionList } from '../ui/OptionList';
import { FilterChip } from './FilterChip';

/** A filter on one of `options`, each `{ id, name }`. `onChange` receives its id, or null. */
export function OptionFilter({ title, value, icon, options, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(id) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <FilterChip
        title={title}
        value={value}
        icon={icon}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <ModalScreen title={title} onClose={() => setIsOpen(false)}>
          <OptionList
            title={title}
            options={options}
            selectedId={null}
            emptyOptionName="Any"
            onSelect={selectOption}
          />
        </ModalScreen>
      )}
    </>
  );
}
