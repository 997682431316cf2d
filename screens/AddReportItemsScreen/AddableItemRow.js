import { memo } from 'react';
import { ActivityRow } from '../../components/ActivityRow';
import { CardRow } from '../../components/CardRow';

/** A checkbox row for `entity`, a card or an activity. `onChange` is `setItemsSelected`. */
export const AddableItemRow = memo(function CheckboxRow({
  itemType,
  entity,
  isSelected,
  onChange,
}) {
  const rowProps = {
    isChecked: isSelected,
    onPress: () => onChange([{ itemType, itemId: entity.id }], !isSelected),
  };
  return itemType === 'card' ? (
    <CardRow card={entity} timePattern="d MMM yyyy, HH:mm" {...rowProps} />
  ) : (
    <ActivityRow activity={entity} {...rowProps} />
  );
});
