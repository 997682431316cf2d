import { readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { openDraft } from '../../services/cards/drafts';
import { getActivity } from '../activities';
import { getDraft, updateDraft } from '../draft';
import {
  deleteGroup,
  findOrCreateGroup,
  findOrCreateGroupIds,
  listGroups,
  listUnusedGroupIds,
  mergeGroup,
  mergeSubgroup,
} from '../groups';

let runtime;
let database;

beforeEach(async () => {
  runtime = await createTestRuntime();
  database = runtime.database;
});

async function storeDraft(names) {
  const cardId = await openDraft(runtime, null);
  await updateDraft(database, cardId, await findOrCreateGroupIds(database, names));
}

describe('findOrCreateGroup', () => {
  it.each([
    ['O’Neill', "o'neill"],
    ['Tank “A”', 'Tank "A"'],
    ['North–South', 'North-South'],
    ['North—South', 'North--South'],
  ])('returns the existing %s for %s', async (existingName, typedName) => {
    const existingGroup = await findOrCreateGroup(database, existingName);

    expect(await findOrCreateGroup(database, typedName)).toEqual(existingGroup);
  });

  it('distinguishes feet from inches', async () => {
    await findOrCreateGroup(database, '6’ main');

    expect(await findOrCreateGroup(database, '6” main')).toMatchObject({ name: '6” main' });
  });
});

describe('listGroups', () => {
  it('sorts subgroups by their numbers, ignoring case and accents', async () => {
    for (const subgroupName of ['Unit 10', 'unit 2', 'Unit 1', 'Étage']) {
      await findOrCreateGroupIds(database, { groupName: 'Harbor', subgroupName });
    }

    const [{ subgroups }] = await listGroups(database);

    expect(subgroups.map(({ name }) => name)).toEqual(['Étage', 'Unit 1', 'unit 2', 'Unit 10']);
  });
});

describe('mergeGroup', () => {
  const SOURCE_NAMES = { groupName: 'Harbro', subgroupName: 'pier' };
  let targetIds;

  beforeEach(async () => {
    targetIds = await findOrCreateGroupIds(database, { groupName: 'Harbor', subgroupName: 'Pier' });
  });

  async function mergeSourceGroup() {
    const { id } = await findOrCreateGroup(database, SOURCE_NAMES.groupName);
    await mergeGroup(database, id, targetIds.groupId);
  }

  it('moves a card to the subgroup of the same name', async () => {
    const card = await storeCard(runtime, SOURCE_NAMES);

    await mergeSourceGroup();

    expect(await readCard(runtime, card.id)).toMatchObject(targetIds);
  });

  it('moves an activity', async () => {
    const activity = await storeActivity(runtime, SOURCE_NAMES);

    await mergeSourceGroup();

    expect(await getActivity(database, activity.id)).toMatchObject(targetIds);
  });

  it('moves the draft', async () => {
    await storeDraft(SOURCE_NAMES);

    await mergeSourceGroup();

    expect(await getDraft(database)).toMatchObject(targetIds);
  });

  it('leaves one group with each subgroup once', async () => {
    await storeCard(runtime, SOURCE_NAMES);
    await storeCard(runtime, { ...SOURCE_NAMES, subgroupName: 'Roof' });

    await mergeSourceGroup();

    expect(await listGroups(database)).toMatchObject([
      { name: 'Harbor', subgroups: [{ name: 'Pier' }, { name: 'Roof' }] },
    ]);
  });
});

describe('mergeSubgroup', () => {
  it('moves a card to the other subgroup', async () => {
    const card = await storeCard(runtime, { groupName: 'Harbor', subgroupName: 'Peir' });
    const { subgroupId } = await storeCard(runtime, { groupName: 'Harbor', subgroupName: 'Pier' });

    await mergeSubgroup(database, card.subgroupId, subgroupId);

    expect(await readCard(runtime, card.id)).toMatchObject({ subgroupName: 'Pier' });
  });
});

describe('listUnusedGroupIds', () => {
  const NAMES = { groupName: 'Harbor', subgroupName: 'Pier' };

  it('lists the unused subgroup of a group in use', async () => {
    const { subgroupId } = await findOrCreateGroupIds(database, NAMES);
    await storeCard(runtime, { groupName: 'Harbor' });

    expect(await listUnusedGroupIds(database)).toEqual([subgroupId]);
  });

  it.each([
    ['a card', () => storeCard(runtime, NAMES)],
    ['an activity', () => storeActivity(runtime, NAMES)],
    ['the draft', () => storeDraft(NAMES)],
  ])('omits the names of %s', async (description, storeItem) => {
    await storeItem();

    expect(await listUnusedGroupIds(database)).toEqual([]);
  });
});

describe('deleteGroup', () => {
  it('rejects for a group in use', async () => {
    const { groupId } = await storeCard(runtime, { groupName: 'Harbor' });

    await expect(deleteGroup(database, groupId)).rejects.toThrow('FOREIGN KEY');
  });
});
