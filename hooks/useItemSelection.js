import { useCallback, useState } from 'react';
import { getItemKey } from '../models/reportItems';

/** Holds a selection of `{ itemType, itemId }` items. `setItemsSelected` has a stable identity. */
export function useItemSelection() {
  const [itemsByKey, setItemsByKey] = useState(new Map());

  const setItemsSelected = useCallback((items, isSelected) => {
    setItemsByKey((previousItemsByKey) => {
      const nextItemsByKey = new Map(previousItemsByKey);
      for (const item of items) {
        if (isSelected) {
          nextItemsByKey.set(getItemKey(item), item);
        } else {
          nextItemsByKey.delete(getItemKey(item));
        }
      }
      return nextItemsByKey;
    });
  }, []);

  return {
    selectedItems: [...itemsByKey.values()],
    isItemSelected: (item) => itemsByKey.has(getItemKey(item)),
    setItemsSelected,
  };
}
