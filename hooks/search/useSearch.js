import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { EMPTY_FILTER, isFilterEmpty } from '../../models/search/cardFilter';
import { parseSearchTerms } from '../../models/search/searchText';
import { getSearchPage } from '../../storage/search';
import { useGroups } from '../cards/useGroups';
import { usePagedQuery } from '../ui/useDataQuery';

const EMPTY_PAGE = { entries: [], nextCursor: null };

function selectResults({ pages }) {
  const [{ terms, hasCriteria }] = pages;
  return { terms, hasCriteria, entries: pages.flatMap((page) => page.entries) };
}

/**
 * Returns `[query, loadNextPage]`. The query's data is `{ terms, hasCriteria, entries }`, and stays
 * that of the previous search until the new one is loaded.
 */
export function useSearchQuery(searchText, filter) {
  const terms = parseSearchTerms(searchText);
  const hasCriteria = terms.length > 0 || !isFilterEmpty(filter);

  async function loadPage({ database }, cursor) {
    const page = hasCriteria
      ? await getSearchPage(database, { terms, filter }, cursor)
      : EMPTY_PAGE;
    return { ...page, terms, hasCriteria };
  }

  return usePagedQuery(['search', terms, filter], loadPage, {
    select: selectResults,
    placeholderData: keepPreviousData,
  });
}

/** Returns `[filter, setFilter]`. The filter omits a group or subgroup that was merged or deleted. */
export function useSearchFilter() {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { group, subgroup } = useGroups(filter);
  return [{ ...filter, groupId: group?.id ?? null, subgroupId: subgroup?.id ?? null }, setFilter];
}
