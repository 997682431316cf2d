import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { getBlockIndex, getContentWindow } from '../../models/cards/contentWindow';
import { openDraft } from '../../services/cards/drafts';
import { getTimelinePage, loadEntries } from '../../storage/entries';
import { listTags } from '../../storage/tags';
import { useAction } from '../ui/useAction';
import { useDataQuery, usePagedQuery } from '../ui/useDataQuery';

const WINDOW_CACHE_TIME_MS = 10_000;

const selectRows = (data) => data.pages.flatMap((page) => page.rows);

// In a plain object, unlike a Map, TanStack Query keeps the identity of each unchanged entry.
const selectEntriesById = (entries) =>
  Object.fromEntries(entries.map((entry) => [entry.id, entry]));

/**
 * Returns `rowsQuery`, with the rows of all pages so far, and `entriesQuery`, with the content of only
 * the rows near the index last passed to `setVisibleIndex`. A change therefore reloads the same amount
 * of content however far the user has scrolled.
 */
export function useTimeline() {
  const [rowsQuery, loadNextPage] = usePagedQuery(
    ['timelineRows'],
    ({ database }, cursor) => getTimelinePage(database, cursor),
    // The rows stay cached while another screen is open, or the scroll position would be lost.
    { select: selectRows, gcTime: Infinity },
  );

  const [blockIndex, setBlockIndex] = useState(0);
  const setVisibleIndex = useCallback((rowIndex) => setBlockIndex(getBlockIndex(rowIndex)), []);
  const windowRows = getContentWindow(rowsQuery.data ?? [], blockIndex);
  const entriesQuery = useDataQuery(
    ['timelineEntries', windowRows.map((row) => row.id)],
    ({ database }) => loadEntries(database, windowRows),
    {
      enabled: rowsQuery.data !== undefined,
      select: selectEntriesById,
      placeholderData: keepPreviousData,
      gcTime: WINDOW_CACHE_TIME_MS,
    },
  );

  return { rowsQuery, entriesQuery, loadNextPage, setVisibleIndex };
}

/** Returns every tag in use: those of the optional `groupId` first, then by frequency. */
export function useKnownTags(groupId = null) {
  return (
    useDataQuery(['tags', groupId], ({ database }) => listTags(database, groupId), {
      placeholderData: keepPreviousData,
    }).data ?? []
  );
}

/** Returns `openCardEditor(cardId, params)`, which edits that card, or a new one for null. */
export function useOpenCardEditor() {
  const navigation = useNavigation();
  const [openCardEditor] = useAction(async (runtime, cardId, params) => {
    navigation.navigate(
      'CardEditor',
      { ...params, cardId: await openDraft(runtime, cardId) },
      { pop: true },
    );
  });
  return openCardEditor;
}

/** Returns a stable `openEntry(entry)`, which opens a card's editor or an entry's activity. */
export function useOpenEntry() {
  const navigation = useNavigation();
  const openCardEditor = useOpenCardEditor();
  return useCallback(
    ({ type, id, activityId }) =>
      type === 'card'
        ? openCardEditor(id)
        : navigation.navigate('Activity', {
            activityId,
            eventId: type === 'event' ? id : undefined,
          }),
    [navigation, openCardEditor],
  );
}
