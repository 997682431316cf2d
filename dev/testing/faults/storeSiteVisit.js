import { restoreCountdownNotifications } from '../../../services/activities/countdownNotifications';
import { openDraft } from '../../../services/cards/drafts';
import { addDraftPhotos } from '../../../services/photos/draftPhotos';
import { updateDraft } from '../../../storage/draft';
import { buildEvent, buildPhotos, DEVICE_LOCATION } from '../builders';
import { storeCard, storeReport, storeRunningActivity } from '../storeEntities';

/** Stores two cards, a running countdown, a report of them, and a new card's draft with a photo. */
export async function storeSiteVisit(runtime) {
  const names = { groupName: 'Northside Water', subgroupName: 'Pump house' };
  const cards = [
    await storeCard(runtime, {
      ...names,
      ...DEVICE_LOCATION,
      tags: ['pump'],
      photos: buildPhotos(1),
    }),
    await storeCard(runtime, { text: 'Gate is rusted', photos: buildPhotos(1) }),
  ];
  const activity = await storeRunningActivity(runtime, {
    kind: 'countdown',
    durationSec: 3600,
    events: [
      buildEvent({
        at: new Date().toISOString(),
        note: 'Valve open',
        lat: 43.07,
        lon: -89.38,
        photos: buildPhotos(1),
      }),
    ],
  });
  await restoreCountdownNotifications(runtime);
  const report = await storeReport(runtime, [...cards, activity]);

  const draftCardId = await openDraft(runtime, null);
  await updateDraft(runtime.database, draftCardId, { text: 'Unsaved', tags: ['roof'] });
  await addDraftPhotos(runtime, draftCardId, 'camera');
  return { cards, activity, report, draftCardId };
}
