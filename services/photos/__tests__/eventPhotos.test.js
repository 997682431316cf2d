import { buildEvent, buildPhotos } from '../../../dev/testing/builders';
import { createTestRuntime, waitForPhotoTasks } from '../../../dev/testing/createTestRuntime';
import { storeActivity } from '../../../dev/testing/storeEntities';
import { getPhotoRootUri } from '../../../models/photos/photo';
import { getEvent } from '../../../storage/activityEvents';
import { deleteActivities } from '../../activities/deleteActivities';
import { addEventPhotos, deleteEventPhoto } from '../eventPhotos';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

/** Stores an activity whose start event has `photoCount` photos, and whose stop event has none. */
function storeActivityWithPhotos(photoCount) {
  const events = [buildEvent({ photos: buildPhotos(photoCount) }), buildEvent({ type: 'stop' })];
  return storeActivity(runtime, { events });
}

async function listShortIds(event) {
  const { photos } = await getEvent(runtime.database, event.id);
  return photos.map((photo) => photo.shortId);
}

describe('event photos', () => {
  it('continue the shortId sequence of the other events, beyond 12', async () => {
    const { events } = await storeActivityWithPhotos(12);

    await addEventPhotos(runtime, events[1].id, 'library');

    expect(await listShortIds(events[1])).toEqual([13, 14]);
  });

  it('never reuse the shortId of a deleted photo', async () => {
    const { events } = await storeActivityWithPhotos(2);
    await deleteEventPhoto(runtime, events[0].id, events[0].photos[1].id);

    await addEventPhotos(runtime, events[0].id, 'camera');

    expect(await listShortIds(events[0])).toEqual([1, 3]);
  });

  it('are limited to 12 for one event', async () => {
    const { events } = await storeActivityWithPhotos(12);

    await expect(addEventPhotos(runtime, events[0].id, 'camera')).rejects.toThrow(
      'Maximum 12 photos',
    );
  });

  it('leave no files when their activity is deleted', async () => {
    const { fileSystem } = runtime;
    const { id } = await storeActivityWithPhotos(2);

    await deleteActivities(runtime, [id]);
    await waitForPhotoTasks(runtime);

    expect(await fileSystem.listDirectory(getPhotoRootUri(fileSystem))).toEqual([]);
  });
});
