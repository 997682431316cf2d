import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FilterBar } from '../../components/search/FilterBar';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useOpenEntry } from '../../hooks/cards/useCards';
import { useSearchFilter, useSearchQuery } from '../../hooks/search/useSearch';
import { useScrollReset } from '../../hooks/ui/useScrollReset';
import { sharedStyles, spacing } from '../../theme';
import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 120;

function renderEmptyState({ hasCriteria }) {
  return hasCriteria ? (
    <EmptyState icon="search-outline" title="No matches." message="Try fewer words or filters." />
  ) : (
    <EmptyState
      icon="search-outline"
      title="Find any card or activity"
      message="Type words from a text, caption, tag, name or note, or choose a filter."
    />
  );
}

export function SearchScreen() {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useSearchFilter();
  const debouncedText = useDebouncedValue(searchText, DEBOUNCE_DELAY_MS);
  const [query, loadNextPage] = useSearchQuery(debouncedText, filter);
  const listRef = useScrollReset(debouncedText);
  const openEntry = useOpenEntry();

  // The filters scroll with the results, which need the height while the keyboard is open.
  return (
    <Screen>
      <SearchField text={searchText} onChangeText={setSearchText} />
      <FlatList
        ref={listRef}
        data={query.data?.entries}
        renderItem={({ item }) => (
          <SearchResultRow entry={item} terms={query.data.terms} onOpen={openEntry} />
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={<FilterBar filter={filter} onChange={setFilter} />}
        ListHeaderComponentStyle={styles.filters}
        ListEmptyComponent={<QueryView query={query}>{renderEmptyState}</QueryView>}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[sharedStyles.listContent, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  filters: { paddingBottom: spacing.xs },
});
