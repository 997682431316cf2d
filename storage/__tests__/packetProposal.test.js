import { buildEvent } from '../../dev/testing/builders';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeActivity, storeCard } from '../../dev/testing/storeEntities';
import { proposeActivityIds } from '../packetProposal';

const getNoon = (day) => `2027-03-0${day}T18:00:00.000Z`;

describe('proposeActivityIds for a Northside card of 2 March', () => {
  it.each([
    { groupName: 'Northside', state: 'stopped', days: [2, 2], isRelated: true },
    { groupName: 'Northside', state: 'stopped', days: [1, 3], isRelated: true },
    { groupName: 'Northside', state: 'running', days: [1], isRelated: true },
    { groupName: 'Northside', state: 'stopped', days: [1, 1], isRelated: false },
    { groupName: 'Northside', state: 'running', days: [3], isRelated: false },
    { groupName: 'Southside', state: 'running', days: [2], isRelated: false },
  ])(
    'gives isRelated=$isRelated for a $state activity of $groupName with events on days $days',
    async ({ groupName, state, days, isRelated }) => {
      const runtime = await createTestRuntime();
      const card = await storeCard(runtime, { groupName: 'Northside', createdAt: getNoon(2) });
      const events = days.map((day) => buildEvent({ at: getNoon(day) }));
      const activity = await storeActivity(runtime, { groupName, state, events });

      const ids = await proposeActivityIds(runtime.database, [card.id], '2027-03-04');

      expect(ids).toEqual(isRelated ? [activity.id] : []);
    },
  );

  it('omits the older version of an activity', async () => {
    const runtime = await createTestRuntime();
    const card = await storeCard(runtime, { groupName: 'Northside', createdAt: getNoon(2) });
    const buildFields = () => ({
      groupName: 'Northside',
      events: [buildEvent({ at: getNoon(2) })],
    });
    const original = await storeActivity(runtime, buildFields());
    const copy = await storeActivity(runtime, { ...buildFields(), originId: original.id });

    expect(await proposeActivityIds(runtime.database, [card.id], '2027-03-04')).toEqual([copy.id]);
  });
});
