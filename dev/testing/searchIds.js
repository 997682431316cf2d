import { EMPTY_FILTER } from '../../models/search/cardFilter';
import { parseSearchTerms } from '../../models/search/searchText';
import { getSearchPage } from '../../storage/search';

/** Returns the ids on the first page of results for the typed `query` and the optional `filter`. */
export async function searchIds({ database }, query, filter) {
  const criteria = { terms: parseSearchTerms(query), filter: { ...EMPTY_FILTER, ...filter } };
  const { entries } = await getSearchPage(database, criteria, null);
  return entries.map((entry) => entry.id);
}
