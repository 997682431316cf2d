import { keepPreviousData } from '@tanstack/react-query';
import { isFilterEmpty } from '../../models/search/cardFilter';
import { parseSearchTerms } from '../../models/search/searchText';
import { getSearchPage } from '../../storage/search';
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
