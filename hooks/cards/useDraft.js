import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isDisposable } from '../../models/cards/draft';
import { deleteCards } from '../../services/cards/deleteCards';
import { discardDraft } from '../../services/cards/drafts';
import { saveCard } from '../../services/cards/saveCard';
import { confirmDestructiveAction } from '../../services/dialogs';
import { addDraftPhotos, removeDraftPhoto } from '../../services/photos/draftPhotos';
import { getDraft, updateDraft } from '../../storage/draft';
import { applyInheritedLocations } from '../../storage/inheritedLocations';
import { useAction } from '../ui/useAction';
import { useFormQuery } from '../ui/useDataQuery';
import { useDiscardGuard } from '../ui/useDiscardGuard';

/** Returns the query for the draft, with GPS inheritance applied as in the Timeline and exports. */
export function useDraftQuery(cardId) {
  const queryClient = useQueryClient();
  const queryKey = ['draft', cardId];
  return useFormQuery(queryKey, async ({ database }) => {
    const draft = await getDraft(database);
    if (!draft) {
      // The draft is deleted before the editor closes, and the closing screen must not be blank.
      return queryClient.getQueryData(queryKey) ?? null;
    }
    const [resolvedDraft] = await applyInheritedLocations(database, [draft]);
    return { ...resolvedDraft, hasStoredLocation: draft.gpsSource !== 'none' };
  });
}

/**
 * Returns the card editor's `draft` and actions. Typed values live in React state, so that typing
 * never waits for the database, and are persisted on every change.
 */
export function useDraftForm(storedDraft) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [editedFields, setEditedFields] = useState({});
  const draft = { ...storedDraft, ...editedFields };
  const { cardId } = draft;

  function changeFields(changes) {
    const fields = { ...changes, isEdited: true };
    setEditedFields((previousFields) => ({ ...previousFields, ...fields }));
    updateDraft(runtime.database, cardId, fields).catch(runtime.backgroundErrors.emit);
  }

  const [addPhotos, isAddingPhotos] = useAction(addDraftPhotos);
  const [removePhoto] = useAction(removeDraftPhoto);

  const hasChanges = !isDisposable(draft) || isAddingPhotos;
  const leaveScreen = useDiscardGuard(hasChanges, () => discardDraft(runtime, cardId));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!hasChanges) {
          discardDraft(runtime, cardId).catch(runtime.backgroundErrors.emit);
        }
      }),
    [navigation, runtime, cardId, hasChanges],
  );

  const [saveDraft] = useAction(async () => {
    await saveCard(runtime, editedFields);
    leaveScreen();
  });

  const [deleteCard] = useAction(async () => {
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: 'Delete this card?',
      message: 'Its text and photos are removed from this phone and from your reports.',
    });
    if (isConfirmed) {
      await deleteCards(runtime, [cardId]);
      leaveScreen();
    }
  });

  return { draft, changeFields, addPhotos, isAddingPhotos, removePhoto, saveDraft, deleteCard };
}
