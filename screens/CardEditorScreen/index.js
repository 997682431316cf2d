import { QueryView } from '../../components/QueryView';
import { useDraftQuery } from '../../hooks/useDraftQuery';
import { CardForm } from './CardForm';

/** Edits the draft of `route.params.cardId`, which openDraft has created. */
export function CardEditorScreen({ route }) {
  const { cardId } = route.params;
  const query = useDraftQuery(cardId);
  // The draft is deleted, or replaced, just before the screen closes or gets its next cardId.
  return (
    <QueryView query={query}>
      {(draft) => draft?.cardId === cardId && <CardForm key={cardId} draft={draft} />}
    </QueryView>
  );
}
