import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { EMPTY_FILTER } from '../models/cardFilter';
import { countCards } from '../storage/bulkCardActions';
import { listCardIds } from '../storage/cardFilter';
import { useAction } from './useAction';
import { useDataQuery } from './useDataQuery';

/**
 * Returns the state and the stable actions of multi-select. `selectedIds` is a Set of card ids, or null
 * outside multi-select.
 */
export function useCardSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;
  const cardCountQuery = useDataQuery(['cardCount'], ({ database }) => countCards(database), {
    enabled: isSelecting,
  });

  const selectNone = useCallback(() => setSelectedIds(new Set()), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  const setCardsSelected = useCallback((cardIds, isSelected) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      cardIds.forEach((id) => (isSelected ? ids.add(id) : ids.delete(id)));
      return ids;
    });
  }, []);

  // Both read the ids from the database, so that they cover rows that are not loaded.
  const [selectAll] = useAction(async ({ database }) => {
    setSelectedIds(new Set(await listCardIds(database, EMPTY_FILTER)));
  });
  const [setDaySelected] = useAction(async ({ database }, localDate, isSelected) => {
    const filter = { ...EMPTY_FILTER, startDate: localDate, endDate: localDate };
    setCardsSelected(await listCardIds(database, filter), isSelected);
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, endSelection]),
  );

  return {
    selectedIds,
    isSelecting,
    isAllSelected: isSelecting && selectedIds.size >= cardCountQuery.data,
    setCardsSelected,
    setDaySelected,
    selectAll,
    selectNone,
    endSelection,
  };
}
