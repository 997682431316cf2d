import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { hasCardContent } from '../../models/cards/card';
import { isDisposable } from '../../models/cards/draft';
import { addPhotoEdit, applyPhotoEdits } from '../../models/photos/photo';
import { deleteCards } from '../../services/cards/deleteCards';
import { discardDraft, restartIdleDraft } from '../../services/cards/drafts';
import { saveCard } from '../../services/cards/saveCard';
import { confirmDestructiveAction } from '../../services/dialogs';
import { addDraftPhotos, removeDraftPhoto } from '../../services/photos/draftPhotos';
import { getDraft, updateDraft } from '../../storage/draft';
import { useAction } from '../ui/useAction';
import { useAutoSave } from '../ui/useAutoSave';
import { useFormQuery } from '../ui/useDataQuery';
import { useDiscardGuard } from '../ui/useDiscardGuard';

/** Returns the query for the draft. */
export function useDraftQuery(cardId) {
  const queryClient = useQueryClient();
  const queryKey = ['draft', cardId];
  return useFormQuery(queryKey, async ({ database }) => {
    // The draft is deleted before the editor closes, and the closing screen must not be blank.
    return (await getDraft(database)) ?? queryClient.getQueryData(queryKey) ?? null;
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
  const changePhoto = (photoId, changes) =>
    changeFields({ photoEdits: addPhotoEdit(draft.photoEdits, photoId, changes) });
  const [removePhoto] = useAction((_, photoId) => removeDraftPhoto(runtime, cardId, photoId));

  useIdleDraftRestart(draft, isAddingPhotos);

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
    draft: { ...draft, photos: applyPhotoEdits(draft.photos, draft.photoEdits) },
    errorMessage: autoSave.errorMessage,
    changeFields,
    addPhotos,
    isAddingPhotos,
    changePhoto,
    removePhoto,
    saveDraft,
    deleteCard,
  };
}

/** Calls restartIdleDraft when an empty new card opens a picker or gets its first content. */
function useIdleDraftRestart(draft, isAddingPhotos) {
  const runtime = useRuntime();
  const hasContent = hasCardContent(draft);
  const isEmptyRef = useRef(draft.isNew && !hasContent);
  useEffect(() => {
    if (isEmptyRef.current && (hasContent || isAddingPhotos)) {
      isEmptyRef.current = !hasContent;
      restartIdleDraft(runtime, draft.cardId).catch(runtime.backgroundErrors.emit);
    }
  }, [runtime, draft.cardId, hasContent, isAddingPhotos]);
}
