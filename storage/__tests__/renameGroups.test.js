import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeCard } from '../../dev/testing/storeEntities';
import { getCards } from '../cards';
import { findOrCreateGroup, renameGroup, renameSubgroup } from '../groups';

let database;
let card;

beforeEach(async () => {
  const runtime = await createTestRuntime();
  database = runtime.database;
  card = await storeCard(runtime, { groupName: 'northside', subgroupName: 'Pump house' });
  await storeCard(runtime, { groupName: 'northside', subgroupName: 'Roof' });
  await storeCard(runtime, { groupName: 'Harbor', subgroupName: 'Pier' });
});

describe('renameGroup', () => {
  it('accepts a change of letter case only', async () => {
    await renameGroup(database, card.groupId, ' Northside ');

    expect(await getCards(database, [card.id])).toMatchObject([{ groupName: 'Northside' }]);
  });

  it('makes the new name resolve to the same group', async () => {
    await renameGroup(database, card.groupId, 'Eastside');

    expect(await findOrCreateGroup(database, 'EASTSIDE')).toMatchObject({ id: card.groupId });
  });

  it.each([
    ['HARBOR', 'already exists'],
    [' ', 'Enter a name'],
  ])('rejects "%s"', async (name, expectedMessage) => {
    await expect(renameGroup(database, card.groupId, name)).rejects.toThrow(expectedMessage);
  });
});

describe('renameSubgroup', () => {
  it('rejects the name of another subgroup of the same group', async () => {
    await expect(renameSubgroup(database, card.subgroupId, 'roof')).rejects.toThrow(
      'already exists',
    );
  });

  it('accepts the name of a subgroup of another group', async () => {
    await renameSubgroup(database, card.subgroupId, 'Pier');

    expect(await getCards(database, [card.id])).toMatchObject([{ subgroupName: 'Pier' }]);
  });
});
