import { VersionsNotice } from '../../components/packets/VersionsNotice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useTimeline } from '../../hooks/cards/useCards';
import { useCardSelection } from '../../hooks/cards/useCardSelection';
import { CaptureButtons } from './CaptureButtons';
import { SelectionActions } from './SelectionActions';
import { TimelineList } from './TimelineList';
import { useSelectionHeader } from './useSelectionHeader';

export function TimelineScreen() {
  const { rowsQuery, entriesQuery, loadNextPage, setVisibleIndex } = useTimeline();

  const selection = useCardSelection();
  useSelectionHeader(selection, rowsQuery.data?.length > 0);

  return (
    <Screen>
      <VersionsNotice />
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
        <CaptureButtons />
      )}
    </Screen>
  );
}
