import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCardSelection } from '../../hooks/useCardSelection';
import { useOpenCardEditor } from '../../hooks/useOpenCardEditor';
import { useTimeline } from '../../hooks/useTimeline';
import { NewCardButton } from './NewCardButton';
import { SelectionActions } from './SelectionActions';
import { TimelineList } from './TimelineList';
import { useSelectionHeader } from './useSelectionHeader';

export function TimelineScreen() {
  const { rowsQuery, entriesQuery, loadNextPage, setVisibleIndex } = useTimeline();
  const openCardEditor = useOpenCardEditor();
  const selection = useCardSelection();
  useSelectionHeader(selection, rowsQuery.data?.length > 0);

  return (
    <Screen>
      <QueryView query={rowsQuery.data ? entriesQuery : rowsQuery}>
        {(entriesById) => (
          <TimelineList
            rows={rowsQuery.data}
            entriesById={entriesById}
            selection={selection}
            onChangeVisibleIndex={setVisibleIndex}
            onEndReached={loadNextPage}
          />
        )}
      </QueryView>
      {selection.isSelecting ? (
        <SelectionActions cardIds={selection.selectedIds} onDone={selection.endSelection} />
      ) : (
        <NewCardButton onPress={() => openCardEditor(null)} />
      )}
    </Screen>
  );
}
