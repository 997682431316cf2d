import { fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  enterText,
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getSettings } from '../../../storage/settings';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  await storeCard(runtime, { text: 'Valve', groupName: 'Northside', subgroupName: 'Pump house' });
  await storeCard(runtime, { text: 'Roof', groupName: 'Harbor' });
  await renderApp(runtime);
  await openTab('Settings');
});

describe('labels', () => {
  it('applies both labels in the card editor at once', async () => {
    await enterText('Group label', 'Client');
    await enterText('Subgroup label', ' Site ');

    await openTab('Timeline');
    await pressControl('Valve');

    expect(await screen.findByLabelText('Client: Northside')).toBeVisible();
    expect(await screen.findByLabelText('Site: Pump house')).toBeVisible();
  });

  it('restores the default for a blank label', async () => {
    await enterText('Group label', 'Client');
    await screen.findByText('Edit Client and Subgroup names');

    await enterText('Group label', '  ');

    expect(await screen.findByText('Edit Group and Subgroup names')).toBeVisible();
  });

  it('keeps a label after a restart', async () => {
    await enterText('Group label', 'Client');

    await restartApp(runtime);
    await openTab('Settings');

    expect(await screen.findByDisplayValue('Client')).toBeVisible();
  });
});

describe('renaming', () => {
  async function renameItem(label, oldName, newName) {
    await pressControl('Edit Group and Subgroup names');
    await pressControl(`Rename ${label} ${oldName}`);
    await enterText(`${label} name`, newName);
    await pressControl('Save');
  }

  it.each([
    ['Group', 'Northside'],
    ['Subgroup', 'Pump house'],
  ])('lists a %s under its new name', async (label, oldName) => {
    await renameItem(label, oldName, 'Eastside');

    expect(await screen.findByLabelText(`Rename ${label} Eastside`)).toBeVisible();
  });

  it('rejects the name of another group and keeps the typed text', async () => {
    runtime.dialogs.queueButtonPress('Cancel');
    await renameItem('Group', 'Northside', 'harbor');

    expect(await screen.findByText('“harbor” already exists. Choose another name.')).toBeVisible();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('harbor');
  });
});

describe('GPS settings', () => {
  async function saveRadius(input) {
    await pressControl('Inherit radius: 500 m');
    await enterText('Radius in meters', input);
    await pressControl('Save');
  }

  it('stores Auto-Attach GPS', async () => {
    fireEvent(await screen.findByLabelText('Auto-Attach GPS'), 'valueChange', false);
    await flushUpdates();

    expect(await getSettings(runtime.database)).toMatchObject({ autoAttachGps: false });
  });

  it('toggles Auto-Attach GPS on a press of its row', async () => {
    fireEvent.press(await screen.findByText('Auto-Attach GPS'));
    await flushUpdates();

    expect(await getSettings(runtime.database)).toMatchObject({ autoAttachGps: false });
  });

  it('shows the saved radius', async () => {
    await saveRadius('1200');

    expect(await screen.findByText('Inherit radius: 1,200 m')).toBeVisible();
  });

  it('asks before Close discards a typed radius', async () => {
    await pressControl('Inherit radius: 500 m');
    await enterText('Radius in meters', '1200');
    runtime.dialogs.queueButtonPress('Keep editing');

    await pressControl('Close');

    expect(screen.getByLabelText('Radius in meters')).toHaveDisplayValue('1200');
  });

  it('rejects text as the radius, with the allowed range', async () => {
    await saveRadius('far');

    expect(await screen.findByText('Enter a whole number from 10 to 10,000 meters')).toBeVisible();
    expect(await getSettings(runtime.database)).toMatchObject({ inheritRadiusM: 500 });
  });
});
