import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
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
import { useAutoSave } from '../ui/useAutoSave';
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

/** Returns the card editor's `draft`, with the edits that useAutoSave holds, and its actions. */
export function useDraftForm(storedDraft) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { cardId } = storedDraft;
  const autoSave = useAutoSave(({ database }, fields) => updateDraft(database, cardId, fields));
  const draft = { ...storedDraft, ...autoSave.edits };
  const changeFields = (fields) => autoSave.changeFields({ ...fields, isEdited: true });

  const [addPhotos, isAddingPhotos] = useAction((_, source) =>
    addDraftPhotos(runtime, cardId, source),
  );
  const [removePhoto] = useAction((_, photoId) => removeDraftPhoto(runtime, cardId, photoId));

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
    await saveCard(runtime, { ...autoSave.edits, cardId });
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

  return {
    draft,
    errorMessage: autoSave.errorMessage,
    changeFields,
    addPhotos,
    isAddingPhotos,
    removePhoto,
    saveDraft,
    deleteCard,
  };
}
