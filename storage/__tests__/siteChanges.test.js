import { readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard, storePreviousCard } from '../../dev/testing/storeEntities';
import { NO_LOCATION } from '../../models/location/location';
import { setGroupOfCards, updateCardContent } from '../cards';
import { listTags } from '../tags';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('an inherited position from a packet', () => {
  const IMPORTED_LOCATION = { ...NO_LOCATION, lat: 1, lon: 2, gpsSource: 'inherited' };

  it('is removed by Set group', async () => {
    const card = await storePreviousCard(runtime, IMPORTED_LOCATION);

    await setGroupOfCards(
      runtime.database,
      [card.id],
      { groupId: card.groupId, subgroupId: null },
      runtime.deviceId,
    );

    expect(await readCard(runtime, card.id)).toMatchObject(NO_LOCATION);
  });

  it('stays through an edit that keeps the subgroup', async () => {
    const card = await storePreviousCard(runtime, IMPORTED_LOCATION);

    await updateCardContent(runtime.database, { ...card, text: 'Edited' });

    expect(await readCard(runtime, card.id)).toMatchObject(IMPORTED_LOCATION);
  });
});

describe('listTags', () => {
  it('lists the tags of the group before more frequent ones', async () => {
    await storeCard(runtime, { tags: ['leak'] });
    await storeCard(runtime, { tags: ['leak'] });
    const { groupId } = await storePreviousCard(runtime, { tags: ['rust'] });

    expect(await listTags(runtime.database, groupId)).toEqual(['rust', 'leak']);
  });
});
