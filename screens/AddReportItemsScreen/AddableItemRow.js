import { memo } from 'react';
import { EntityRow } from '../../components/cards/EntityRow';

/** A checkbox row for `entity`, a card or an activity. `onChange` is `setItemsSelected`. */
export const AddableItemRow = memo(function CheckboxRow({
  itemType,
  entity,
  isSelected,
  onChange,
}) {
  return (
    <EntityRow
      itemType={itemType}
      entity={entity}
      isChecked={isSelected}
      onPress={() => onChange([{ itemType, itemId: entity.id }], !isSelected)}
    />
  );
});
