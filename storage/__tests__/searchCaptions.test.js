import { buildEvent, buildPhotos } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { searchIds } from '../../dev/testing/searchIds';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { deletePhotoRows, storePhotoEdits } from '../photos';

let runtime;
let card;
let event;

beforeEach(async () => {
  runtime = await createTestRuntime();
  const photos = buildPhotos(1, { caption: 'Hairline crack 亀裂' });
  card = await storeCard(runtime, { text: 'Valve', photos });
  await storeCard(runtime, { text: 'Valve', photos: buildPhotos(1) });
  event = buildEvent({ photos: buildPhotos(1, { caption: 'Gauge at 4 bar' }) });
  await storeActivity(runtime, { events: [event, buildEvent({ type: 'stop' })] });
});

it.each(['crack', '亀裂', 'valve hairline'])('finds the card by %s', async (query) => {
  expect(await searchIds(runtime, query)).toEqual([card.id]);
});

it.each(['gauge', '4', 'pump gauge'])('finds an event without a note by %s', async (query) => {
  expect(await searchIds(runtime, query)).toEqual([event.id]);
});

it('matches only the new text of a changed caption', async () => {
  await storePhotoEdits(runtime.database, { [card.photos[0].id]: { caption: 'Spalling' } });

  expect(await searchIds(runtime, 'spalling')).toEqual([card.id]);
  expect(await searchIds(runtime, 'crack')).toEqual([]);
});

it('does not match a removed caption', async () => {
  await storePhotoEdits(runtime.database, { [card.photos[0].id]: { caption: '' } });

  expect(await searchIds(runtime, 'crack')).toEqual([]);
});

it('does not match the caption of a deleted photo', async () => {
  await deletePhotoRows(runtime.database, [card.photos[0].id]);

  expect(await searchIds(runtime, 'crack')).toEqual([]);
});
