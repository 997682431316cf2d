import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOpenCardEditor } from './useOpenCardEditor';

/** Returns a stable `openEntry(entry)`, which opens a card's editor or an entry's activity. */
export function useOpenEntry() {
  const navigation = useNavigation();
  const openCardEditor = useOpenCardEditor();
  return useCallback(
    ({ type, id, activityId }) =>
      type === 'card' ? openCardEditor(id) : navigation.navigate('Activity', { activityId }),
    [navigation, openCardEditor],
  );
}
