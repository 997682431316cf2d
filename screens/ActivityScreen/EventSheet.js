import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useEventNote } from '../../hooks/activities/useActivities';
import { useEventPhotos } from '../../hooks/photos/useEventPhotos';
import { EVENT_LABELS } from '../../models/activities/activity';
import { formatCaptureTime } from '../../models/captureTime';
import { formatCoordinates } from '../../models/location/location';
import { confirmDestructiveAction } from '../../services/dialogs';
import { typography } from '../../theme';

const DISCARD_NOTE_DIALOG = {
  title: 'Your latest changes to this note are not saved',
  message: 'If you close now, they are lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

function formatSubtitle(event) {
  const time = formatCaptureTime(event.at, event.utcOffsetMinutes, 'HH:mm:ss');
  // The no-break space keeps both coordinates on one line.
  return event.lat === null ? time : `${time} · ${formatCoordinates(event).replace(' ', '\u00a0')}`;
}

/** Edits the note and photos of the stored `event`. Each change is saved at once. */
export function EventSheet({ event, onClose }) {
  const runtime = useRuntime();
  const { note, errorMessage, changeNote, flushNote } = useEventNote(event);
  const eventPhotos = useEventPhotos(event);
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const viewedPhoto = eventPhotos.photos.find((photo) => photo.id === openPhotoId);

  const openPhoto = (photo) => setOpenPhotoId(photo.id);

  function closePhoto() {
    setOpenPhotoId(null);
    eventPhotos.finishEdits();
  }

  async function confirmClose() {
    const results = await Promise.all([flushNote(), eventPhotos.finishEdits()]);
    return results.every(Boolean) || confirmDestructiveAction(runtime, DISCARD_NOTE_DIALOG);
  }

  return (
    <>
      <Sheet
        header={
          <>
            <Text role="heading" style={typography.heading}>
              {EVENT_LABELS[event.type]}
            </Text>
            <Text style={typography.caption}>{formatSubtitle(event)}</Text>
          </>
        }
        confirmClose={confirmClose}
        onClose={onClose}
      >
        <TextField
          InputComponent={BottomSheetTextInput}
          title="Note"
          label="Event note"
          detail="Optional"
          multiline
          placeholder="Readings, conditions, reason…"
          value={note}
          error={errorMessage ?? eventPhotos.errorMessage}
          onChangeText={changeNote}
          inputStyle={styles.note}
        />
        <PhotoStrip photos={eventPhotos.photos} onAdd={eventPhotos.addPhotos} onOpen={openPhoto} />
      </Sheet>
      {viewedPhoto && (
        <PhotoViewer
          photo={viewedPhoto}
          photos={eventPhotos.photos}
          text={note}
          ownerUtcOffsetMinutes={event.utcOffsetMinutes}
          errorMessage={eventPhotos.errorMessage}
          onSelect={openPhoto}
          onChange={(changes) => eventPhotos.changePhoto(viewedPhoto.id, changes)}
          onRemove={() => eventPhotos.removePhoto(viewedPhoto.id)}
          onClose={closePhoto}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 88, maxHeight: 140 } });
