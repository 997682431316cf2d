import { useCallback, useMemo, useState } from 'react';

/**
 * Holds a selection of items, in the order in which they were selected. `getKey(item)` identifies an
 * item and must be stable; the default suits ids. Both setters have a stable identity.
 */
export function useSelection({ getKey = String, initialItems = [] } = {}) {
  const [itemsByKey, setItemsByKey] = useState(() => indexItems(initialItems, getKey));
  const selectedItems = useMemo(() => [...itemsByKey.values()], [itemsByKey]);

  const replaceSelection = useCallback(
    (items) => setItemsByKey(indexItems(items, getKey)),
    [getKey],
  );

  const setItemsSelected = useCallback(
    (items, isSelected) => {
      setItemsByKey((previousItemsByKey) => {
        const nextItemsByKey = new Map(previousItemsByKey);
        for (const item of items) {
          if (isSelected) {
            nextItemsByKey.set(getKey(item), item);
          } else {
            nextItemsByKey.delete(getKey(item));
          }
        }
        return nextItemsByKey;
      });
    },
    [getKey],
  );

  const isItemSelected = (item) => itemsByKey.has(getKey(item));
  return { selectedItems, isItemSelected, setItemsSelected, replaceSelection };
}

function indexItems(items, getKey) {
  return new Map(items.map((item) => [getKey(item), item]));
}
