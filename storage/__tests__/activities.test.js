import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { storeActivity } from '../../dev/testing/storeEntities';
import { listRecentActivities } from '../activities';

describe('listRecentActivities', () => {
  it('applies finishedLimit to finished activities only', async () => {
    const runtime = await createTestRuntime();
    await storeActivity(runtime, {
      title: 'A',
      state: 'paused',
      createdAt: '2027-03-01T10:00:00.000Z',
    });
    await storeActivity(runtime, {
      title: 'B',
      state: 'stopped',
      createdAt: '2027-03-02T10:00:00.000Z',
    });
    await storeActivity(runtime, {
      title: 'C',
      state: 'stopped',
      createdAt: '2027-03-03T10:00:00.000Z',
    });

    const activities = await listRecentActivities(runtime.database, 1);

    expect(activities.map((activity) => activity.title)).toEqual(['C', 'A']);
  });
});
