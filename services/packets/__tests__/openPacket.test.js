import { buildCard, buildEvent, buildPhotos, DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { openEntityPacket, sendPacket } from '../../../dev/testing/packets';
import { storeActivity, storeCard } from '../../../dev/testing/storeEntities';
import { deleteCardRows, updateCardContent } from '../../../storage/cards';
import { importPacket } from '../importPacket';
import { openPacket } from '../openPacket';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function getStatus(card) {
  return (await openEntityPacket(runtime, [card])).items[0].status;
}

async function importCard(card) {
  await importPacket(runtime, await openEntityPacket(runtime, [card]));
}

describe('openPacket', () => {
  it('marks an unknown id as new', async () => {
    expect(await getStatus(buildCard())).toBe('new');
  });

  it('marks every item of a packet from this phone as a duplicate', async () => {
    const site = { groupName: 'Northside', subgroupName: 'Pump house' };
    const entities = [
      await storeCard(runtime, { ...site, ...DEVICE_LOCATION, photos: buildPhotos(2) }),
      await storeCard(runtime, site),
      await storeActivity(runtime, { events: [buildEvent({ photos: buildPhotos(1) })] }),
    ];

    const { items } = await sendPacket(runtime, runtime, entities);

    expect(items.map((item) => item.status)).toEqual(['duplicate', 'duplicate', 'duplicate']);
  });

  it.each([
    ['duplicate', { deviceId: 'another-device' }],
    ['duplicate', { updatedAt: '2027-04-01T00:00:00.000Z' }],
    ['duplicate', { groupName: 'NORTHSIDE' }],
    ['duplicate', { gpsSource: 'inherited', lat: 1, lon: 2 }],
    ['conflict', { gpsSource: 'device', lat: 1, lon: 2 }],
    ['conflict', { text: 'Edited' }],
    ['conflict', { tags: ['leak'] }],
    ['conflict', { groupName: 'Southside' }],
  ])('marks a stored card as a %s if it differs by %j', async (expected, changes) => {
    const card = await storeCard(runtime, { groupName: 'Northside' });

    expect(await getStatus({ ...card, ...changes })).toBe(expected);
  });

  it('marks a stored card as a conflict if it differs by a photo', async () => {
    const card = await storeCard(runtime);

    expect(await getStatus({ ...card, photos: buildPhotos(1) })).toBe('conflict');
  });

  it('marks an imported conflict as a duplicate', async () => {
    const card = { ...(await storeCard(runtime)), text: 'Edited by a colleague' };
    await importCard(card);

    expect(await getStatus(card)).toBe('duplicate');
  });

  it('marks a card that was edited after its import as a duplicate', async () => {
    const card = buildCard();
    await importCard(card);
    await updateCardContent(runtime.database, { ...card, text: 'Edited here' });

    expect(await getStatus(card)).toBe('duplicate');
  });

  it('marks a card that was deleted after its import as new', async () => {
    const card = buildCard();
    await importCard(card);
    await deleteCardRows(runtime.database, [card.id]);

    expect(await getStatus(card)).toBe('new');
  });

  it('rejects a file over 300 MB without reading it', async () => {
    const fileSystem = { getFileSize: () => 300_000_001, readBytes: jest.fn() };

    await expect(openPacket({ ...runtime, fileSystem }, 'file:///a')).rejects.toThrow('300 MB');
    expect(fileSystem.readBytes).not.toHaveBeenCalled();
  });

  it('rejects a file that cannot be read', async () => {
    const uri = `${runtime.fileSystem.cacheDirectory}missing.ctxpkt`;

    await expect(openPacket(runtime, uri)).rejects.toThrow('could not be read');
  });
});
