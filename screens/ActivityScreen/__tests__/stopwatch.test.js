import { fireEvent, screen } from '@testing-library/react-native';
import {
  closeEventSheet,
  openActivity,
  openActivityForm,
} from '../../../dev/testing/activitySteps';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { advanceTime, openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeActivity, storeRunningActivity } from '../../../dev/testing/storeEntities';
import * as activityModel from '../../../models/activities/activity';
import { getActivity } from '../../../storage/activities';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openRunningStopwatch() {
  const activity = await storeRunningActivity(runtime);
  await renderApp(runtime);
  await openActivity(activity.title);
  return activity;
}

async function listEventTypes(activity) {
  const { events } = await getActivity(runtime.database, activity.id);
  return events.map((event) => event.type);
}

describe('a stopwatch', () => {
  it('acceptance check 4: includes the 5 min during which the app was killed', async () => {
    await openActivityForm(runtime, 'Pump test');
    const startedAtMs = Date.now();
    await pressControl('Start');

    screen.unmount();
    jest.setSystemTime(startedAtMs + 5 * 60_000);
    await renderApp(runtime);
    await openTab('Activities');

    expect(await screen.findByRole('button', { name: 'Pump test' })).toHaveTextContent(
      /05:00·Running/,
    );
  });

  it('does not count the time while it is paused', async () => {
    await openRunningStopwatch();
    await advanceTime(10_000);
    await pressControl('Pause');
    await closeEventSheet();
    await advanceTime(60_000);
    await pressControl('Resume');
    await closeEventSheet();

    await advanceTime(5000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:15');
  });

  it('stays at zero after "Start later"', async () => {
    await openActivityForm(runtime, 'Pump test');

    await pressControl('Start later');
    await advanceTime(5000);

    expect(await screen.findByText('Not started')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
  });

  it('records one event if a second tap on Pause arrives before the render', async () => {
    const activity = await openRunningStopwatch();
    const pauseButton = await screen.findByRole('button', { name: 'Pause' });

    fireEvent.press(pauseButton);
    fireEvent.press(pauseButton);
    await closeEventSheet();

    expect(await listEventTypes(activity)).toEqual(['start', 'pause']);
  });

  it('records one event if the second tap hits Resume, which replaced Pause', async () => {
    const activity = await openRunningStopwatch();

    await pressControl('Pause');
    fireEvent.press(await screen.findByLabelText('Resume', { includeHiddenElements: true }));
    await closeEventSheet();

    expect(await listEventTypes(activity)).toEqual(['start', 'pause']);
  });

  it('is deleted after a confirmation', async () => {
    await openRunningStopwatch();
    runtime.dialogs.queueButtonPress('Delete');

    await pressControl('Delete activity');

    expect(await screen.findByText('No activities yet')).toBeVisible();
  });

  it('is kept if the deletion is cancelled', async () => {
    const activity = await openRunningStopwatch();
    runtime.dialogs.queueButtonPress('Cancel');

    await pressControl('Delete activity');

    expect(await listEventTypes(activity)).toEqual(['start']);
  });

  it('is selected in the packet that its Share packet button opens', async () => {
    await storeActivity(runtime, { title: 'Pump test' });
    await renderApp(runtime);
    await openActivity('Pump test');

    await pressControl('Share packet');

    expect(await screen.findByRole('checkbox', { name: 'Pump test' })).toBeChecked();
  });

  it('requires a title', async () => {
    await openActivityForm(runtime, '  ');

    await pressControl('Start');

    expect(screen.getByText('Enter a title')).toBeVisible();
  });
});

describe('the Activities tab', () => {
  it('lists running, then paused, then finished activities', async () => {
    await storeActivity(runtime, { title: 'Task B', state: 'paused' });
    await storeRunningActivity(runtime, { title: 'Task A' });
    await storeActivity(runtime, { title: 'Task C', state: 'stopped' });
    await renderApp(runtime);

    await openTab('Activities');

    const titles = await screen.findAllByText(/^Task/);
    expect(titles.map((title) => title.props.children)).toEqual(['Task A', 'Task B', 'Task C']);
  });

  it('re-renders only the running row on a tick', async () => {
    await storeRunningActivity(runtime, { title: 'Drawdown' });
    await storeActivity(runtime, { title: 'Recovery', state: 'paused' });
    await renderApp(runtime);
    await openTab('Activities');
    await screen.findByText('Recovery');
    // Every render of a row calls formatClock once.
    const formatClock = jest.spyOn(activityModel, 'formatClock');

    await advanceTime(1000);

    expect(formatClock.mock.calls.map(([activity]) => activity.title)).toEqual(['Drawdown']);
    expect(screen.getByText('00:01')).toBeVisible();
  });
});
