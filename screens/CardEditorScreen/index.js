import { QueryView } from '../../components/ui/QueryView';
import { useDraftQuery } from '../../hooks/cards/useDraft';
import { CardForm } from './CardForm';

/** Edits the draft of `cardId`, which openDraft has created. A link or Add note sets `mode`. */
export function CardEditorScreen({ route }) {
  const { cardId, mode } = route.params;
  const query = useDraftQuery(cardId);
  // A link replaces the draft just before the screen gets its next cardId.
  return (
    <QueryView query={query}>
      {(draft) => draft?.cardId === cardId && <CardForm key={cardId} draft={draft} mode={mode} />}
    </QueryView>
  );
}
