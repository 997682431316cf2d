import { fireEvent, screen } from '@testing-library/react-native';
import { openActivityForm } from '../../../dev/testing/activitySteps';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { enterText, flushUpdates, pressControl } from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { listRecentActivities } from '../../../storage/activities';
import { findOrCreateGroup } from '../../../storage/groups';

const SITE = { groupName: 'Northside Water', subgroupName: 'Pump house' };

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  const createdAt = '2027-03-01T10:00:00.000Z';
  await storeCard(runtime, { ...SITE, createdAt, originDeviceId: runtime.deviceId });
  jest.setSystemTime(new Date('2027-03-01T10:30:00Z'));
});

describe('the site of a new activity', () => {
  async function startActivity() {
    await openActivityForm(runtime, 'Pump test');
    await pressControl('Start');
    const [activity] = await listRecentActivities(runtime.database, 1);
    return activity;
  }

  it('is that of the previous card', async () => {
    expect(await startActivity()).toMatchObject(SITE);
  });

  it('is empty if the previous card is over 2 h old', async () => {
    jest.setSystemTime(new Date('2027-03-01T12:01:00Z'));

    expect(await startActivity()).toMatchObject({ groupName: null, subgroupName: null });
  });
});

describe('the group picker', () => {
  async function openGroupPicker() {
    await openActivityForm(runtime, 'Pump test');
    await pressControl('Group: Northside Water');
  }

  async function submitName(name) {
    await openGroupPicker();
    await enterText('Group name', name);
    fireEvent(screen.getByLabelText('Group name'), 'submitEditing');
    await flushUpdates();
  }

  it('lists numbered names in numeric order', async () => {
    for (const name of ['Unit 10', 'Unit 1', 'Unit 2']) {
      await findOrCreateGroup(runtime.database, name);
    }

    await openGroupPicker();

    const titles = await screen.findAllByText(/^Unit/);
    expect(titles.map((title) => title.props.children)).toEqual(['Unit 1', 'Unit 2', 'Unit 10']);
  });

  it('keeps the list when part of a name is submitted', async () => {
    await submitName('North');

    expect(screen.getByRole('radio', { name: 'Northside Water' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create “North”' })).toBeVisible();
  });

  it('creates part of a name with the Create button', async () => {
    await submitName('North');

    await pressControl('Create “North”');

    expect(await screen.findByLabelText('Group: North')).toBeVisible();
  });

  it('creates a submitted name that matches no group', async () => {
    await submitName('Harbor');

    expect(await screen.findByLabelText('Group: Harbor')).toBeVisible();
  });
});
