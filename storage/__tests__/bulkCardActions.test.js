import { readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard } from '../../dev/testing/storeEntities';
import { setGroupOfCards } from '../cards';
import { addTagsToCards } from '../tags';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function buildTags(tagCount) {
  return Array.from({ length: tagCount }, (_, index) => `tag ${index}`);
}

describe('setGroupOfCards', () => {
  function setGroup(card, groupId) {
    return setGroupOfCards(
      runtime.database,
      [card.id],
      { groupId, subgroupId: null },
      runtime.deviceId,
    );
  }

  it('clears the subgroup of the previous group', async () => {
    const { groupId } = await storeCard(runtime, { groupName: 'Harbor' });
    const card = await storeCard(runtime, { groupName: 'Northside', subgroupName: 'Pump house' });

    await setGroup(card, groupId);

    expect(await readCard(runtime, card.id)).toMatchObject({
      groupName: 'Harbor',
      subgroupName: null,
    });
  });

  it('records the editing device', async () => {
    const card = await storeCard(runtime, { groupName: 'Harbor' });

    await setGroup(card, null);

    expect(await readCard(runtime, card.id)).toMatchObject({ deviceId: runtime.deviceId });
  });

  it('keeps updatedAt of a card that is already in the group', async () => {
    const card = await storeCard(runtime, { groupName: 'Harbor' });

    await setGroup(card, card.groupId);

    expect(await readCard(runtime, card.id)).toMatchObject({ updatedAt: card.updatedAt });
  });
});

describe('addTagsToCards', () => {
  function addTags(cards, tags) {
    const cardIds = cards.map((card) => card.id);
    return addTagsToCards(runtime.database, cardIds, tags, runtime.deviceId);
  }

  it('appends only the tags that a card lacks, ignoring case', async () => {
    const card = await storeCard(runtime, { tags: ['pump', 'Leak'] });

    await addTags([card], ['urgent', 'LEAK', 'seal']);

    expect((await readCard(runtime, card.id)).tags).toEqual(['pump', 'Leak', 'urgent', 'seal']);
  });

  it('records the editing device', async () => {
    const card = await storeCard(runtime);

    await addTags([card], ['leak']);

    expect(await readCard(runtime, card.id)).toMatchObject({ deviceId: runtime.deviceId });
  });

  it('stops at 24 tags', async () => {
    const card = await storeCard(runtime, { tags: buildTags(23) });

    await addTags([card], ['leak', 'urgent']);

    expect((await readCard(runtime, card.id)).tags).toEqual([...buildTags(23), 'leak']);
  });

  it('counts a card with 24 tags only if it lacks the new tag', async () => {
    const cards = [
      await storeCard(runtime, { tags: buildTags(24) }),
      await storeCard(runtime, { tags: [...buildTags(23), 'leak'] }),
      await storeCard(runtime, { tags: buildTags(23) }),
    ];

    expect(await addTags(cards, ['leak'])).toEqual({ fullCardCount: 1 });
  });

  it('changes nothing if one statement fails', async () => {
    const card = await storeCard(runtime);
    await runtime.database.executeScript(`
      CREATE TRIGGER fail_second_tag BEFORE INSERT ON card_tags WHEN new.tag = 'urgent'
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    await expect(addTags([card], ['leak', 'urgent'])).rejects.toThrow('disk full');

    expect(await readCard(runtime, card.id)).toEqual(card);
  });
});
