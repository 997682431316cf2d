import { useRuntime } from '../../contexts/RuntimeContext';
import { addPhotoEdit, applyPhotoEdits } from '../../models/photos/photo';
import { addEventPhotos, deleteEventPhoto } from '../../services/photos/eventPhotos';
import { redrawOutdatedPhotos } from '../../services/photos/repairPhotos';
import { storePhotoEdits } from '../../storage/photos';
import { useAction } from '../ui/useAction';
import { useAutoSave } from '../ui/useAutoSave';

/**
 * Returns the `photos` of the stored `event`, and their actions. A caption or markup is saved at once.
 * `finishEdits()` also redraws the renditions, and resolves to whether every edit is saved.
 */
export function useEventPhotos(event) {
  const runtime = useRuntime();
  const { edits, changeFields, flushEdits, errorMessage } = useAutoSave(
    ({ database }, photoEdits) => storePhotoEdits(database, photoEdits),
  );
  const [addPhotos] = useAction((_, source) => addEventPhotos(runtime, event.id, source));
  const [removePhoto] = useAction((_, photoId) => deleteEventPhoto(runtime, event.id, photoId));

  async function finishEdits() {
    const isSaved = await flushEdits();
    redrawOutdatedPhotos(runtime);
    runtime.dataChanges.emit();
    return isSaved;
  }

  return {
    photos: applyPhotoEdits(event.photos, edits),
    errorMessage,
    addPhotos,
    removePhoto,
    changePhoto: (photoId, changes) => changeFields(addPhotoEdit(edits, photoId, changes)),
    finishEdits,
  };
}
