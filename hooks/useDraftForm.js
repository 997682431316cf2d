import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { isDisposable } from '../models/draft';
import { confirmDestructiveAction } from '../services/confirmDestructiveAction';
import { deleteCards } from '../services/deleteCards';
import { discardDraft } from '../services/discardDraft';
import { addDraftPhotos, removeDraftPhoto } from '../services/draftPhotos';
import { saveCard } from '../services/saveCard';
import { updateDraft } from '../storage/draft';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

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
