import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useOpenCardEditor } from '../../hooks/useOpenCardEditor';
import { useTimelineQuery } from '../../hooks/useTimelineQuery';
import { NewCardButton } from './NewCardButton';
import { TimelineList } from './TimelineList';

export function TimelineScreen() {
  const query = useTimelineQuery();
  const openCardEditor = useOpenCardEditor();

  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <Screen>
      <QueryView query={query}>
        {(entries) => (
          <TimelineList entries={entries} onOpenCard={openCardEditor} onEndReached={loadNextPage} />
        )}
      </QueryView>
      <NewCardButton onPress={() => openCardEditor(null)} />
    </Screen>
  );
}
