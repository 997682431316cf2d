import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Text } from 'react-native';
import { GroupFields } from '../../components/cards/GroupFields';
import { SitePrompt } from '../../components/cards/SitePrompt';
import { TagInput } from '../../components/cards/TagInput';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { useDraftForm } from '../../hooks/cards/useDraft';
import { useCursorInsertion } from '../../hooks/ui/useCursorInsertion';
import { formatCaptureTime } from '../../models/captureTime';
import { SITE_CONFIRMED } from '../../models/cards/draft';
import { insertPhotoReference } from '../../models/photos/photoReferences';
import { typography } from '../../theme';
import { CardTextField } from './CardTextField';
import { EarlierPhotoNotice } from './EarlierPhotoNotice';
import { LocationRow } from './LocationRow';

export function CardForm({ draft: storedDraft, mode }) {
  const navigation = useNavigation();
  const {
    draft,
    errorMessage,
    changeFields,
    addPhotos,
    isAddingPhotos,
    changePhoto,
    removePhoto,
    saveDraft,
    deleteCard,
  } = useDraftForm(storedDraft);
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const inputRef = useRef(null);
  const { setCursorOffset, insertAtCursor } = useCursorInsertion(draft.text, insertPhotoReference);

  const title = draft.isNew ? 'New card' : 'Edit card';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  useEffect(() => {
    if (!mode || !draft.isNew) {
      return;
    }
    // Clearing the parameter lets the same link act again.
    navigation.setParams({ mode: undefined });
    if (mode === 'camera') {
      addPhotos('camera');
    } else {
      inputRef.current.focus();
    }
  }, [navigation, mode, draft.isNew, addPhotos]);

  const viewedPhoto = draft.photos.find((photo) => photo.id === openPhotoId);
  const openPhoto = (photo) => setOpenPhotoId(photo.id);
  const closePhoto = () => setOpenPhotoId(null);

  function insertReference() {
    changeFields({ text: insertAtCursor(viewedPhoto.shortId) });
    closePhoto();
  }

  const changeSite = (groupIds) => changeFields({ ...groupIds, ...SITE_CONFIRMED });

  return (
    <>
      <FormScreen
        errorMessage={errorMessage}
        footer={<Button title="Done" disabled={isAddingPhotos} onPress={saveDraft} />}
      >
        <Text style={typography.caption}>
          {formatCaptureTime(draft.createdAt, draft.utcOffsetMinutes, 'EEEE, d MMMM yyyy, HH:mm')}
        </Text>
        <GroupFields groupId={draft.groupId} subgroupId={draft.subgroupId} onChange={changeSite} />
        <SitePrompt
          site={draft}
          fix={draft.gpsSource === 'device' ? draft : null}
          onChange={changeSite}
        />
        <CardTextField
          text={draft.text}
          photos={draft.photos}
          inputRef={inputRef}
          autoFocus={draft.isNew ? mode !== 'camera' : mode === 'note'}
          onChangeText={(text) => changeFields({ text })}
          onMoveCursor={setCursorOffset}
          onOpenPhoto={openPhoto}
        />
        <PhotoStrip photos={draft.photos} onAdd={addPhotos} onOpen={openPhoto} />
        <EarlierPhotoNotice draft={draft} />
        <TagInput
          groupId={draft.groupId}
          tags={draft.tags}
          tagInput={draft.tagInput}
          onChange={changeFields}
        />
        <LocationRow
          draft={draft}
          isJustCaptured={draft.isNew || (mode === 'note' && draft.enteredAt === null)}
        />
        {!draft.isNew && (
          <Button title="Delete card" icon="trash-outline" variant="danger" onPress={deleteCard} />
        )}
      </FormScreen>
      {viewedPhoto && (
        <PhotoViewer
          photo={viewedPhoto}
          photos={draft.photos}
          text={draft.text}
          ownerUtcOffsetMinutes={draft.utcOffsetMinutes}
          errorMessage={errorMessage}
          onSelect={openPhoto}
          onChange={(changes) => changePhoto(viewedPhoto.id, changes)}
          onInsertReference={insertReference}
          onRemove={() => removePhoto(viewedPhoto.id)}
          onClose={closePhoto}
        />
      )}
    </>
  );
}
