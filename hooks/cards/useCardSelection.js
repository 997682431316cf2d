import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { countCards, listCardIds, setGroupOfCards, sortCardIds } from '../../storage/cards';
import { addTagsToCards } from '../../storage/tags';
import { useAction } from '../ui/useAction';
import { useDataQuery } from '../ui/useDataQuery';
import { useSelection } from '../ui/useSelection';

/** Returns the state and the stable actions of the Timeline's multi-select. */
export function useCardSelection() {
  const [isSelecting, setIsSelecting] = useState(false);
  const { selectedItems, isItemSelected, setItemsSelected, replaceSelection } = useSelection();
  const cardCountQuery = useDataQuery(['cardCount'], ({ database }) => countCards(database), {
    enabled: isSelecting,
  });

  const startSelection = useCallback(() => setIsSelecting(true), []);
  const selectNone = useCallback(() => replaceSelection([]), [replaceSelection]);

  const endSelection = useCallback(() => {
    setIsSelecting(false);
    selectNone();
  }, [selectNone]);

  const setCardsSelected = useCallback(
    (cardIds, isSelected) => {
      setIsSelecting(true);
      setItemsSelected(cardIds, isSelected);
    },
    [setItemsSelected],
  );

  // Both read the ids from the database, so that they cover rows that are not loaded.
  const [selectAll] = useAction(async ({ database }) => {
    setCardsSelected(await listCardIds(database, EMPTY_FILTER), true);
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
    selectedIds: selectedItems,
    isCardSelected: isItemSelected,
    isSelecting,
    isAllSelected: isSelecting && selectedItems.length >= cardCountQuery.data,
    setCardsSelected,
    setDaySelected,
    selectAll,
    selectNone,
    startSelection,
    endSelection,
  };
}

/** Returns the functions that read and write all of the cards `cardIds` at once. */
export function useBulkCardActions(cardIds) {
  const { database, deviceId } = useRuntime();
  return {
    listSortedIds: () => sortCardIds(database, cardIds),
    setGroup: (groupIds) => setGroupOfCards(database, cardIds, groupIds, deviceId),
    addTags: (tags) => addTagsToCards(database, cardIds, tags, deviceId),
  };
}
