import { screen } from '@testing-library/react-native';
import { readCard } from '../../dev/testing/captureCard';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import {
  enterText,
  openTab,
  pressBack,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { storeCard } from '../../dev/testing/storeEntities';
import { findOrCreateGroup, listGroups } from '../../storage/groups';

let runtime;
let card;

beforeEach(async () => {
  runtime = await createTestRuntime();
  card = await storeCard(runtime, { text: 'Valve', groupName: 'Harbro' });
  await storeCard(runtime, { text: 'Roof', groupName: 'Harbor' });
  await findOrCreateGroup(runtime.database, 'North');
  await renderApp(runtime);
});

async function openGroupNames() {
  await openTab('Settings');
  await pressControl('Edit Group and Subgroup names');
}

async function renameToExistingName(dialogButtonLabel) {
  await openGroupNames();
  await pressControl('Rename Group Harbro');
  await enterText('Group name', 'harbor');
  runtime.dialogs.queueButtonPress(dialogButtonLabel);
  await pressControl('Save');
}

describe('renaming a group to an existing name', () => {
  it('merges the two after Merge', async () => {
    await renameToExistingName('Merge');

    expect(await readCard(runtime, card.id)).toMatchObject({ groupName: 'Harbor' });
  });

  it('changes nothing after Cancel', async () => {
    await renameToExistingName('Cancel');

    expect(await readCard(runtime, card.id)).toMatchObject({ groupName: 'Harbro' });
  });

  it('removes the merged group from the filter of Search', async () => {
    await openTab('Search');
    await pressControl('Group filter');
    await pressControl('Harbro', 'radio');

    await renameToExistingName('Merge');
    await pressBack();
    await openTab('Search');
    await enterText('Search cards', 'roof');

    expect(await screen.findByRole('button', { name: 'Roof' })).toBeVisible();
  });
});

describe('deleting a name', () => {
  it('removes an unused group', async () => {
    await openGroupNames();
    runtime.dialogs.queueButtonPress('Delete');

    await pressControl('Delete Group North');

    expect(await listGroups(runtime.database)).toMatchObject([
      { name: 'Harbor' },
      { name: 'Harbro' },
    ]);
  });

  it('is not offered for a group in use', async () => {
    await openGroupNames();
    await screen.findByLabelText('Rename Group Harbor');

    expect(screen.queryByLabelText('Delete Group Harbor')).toBeNull();
  });
});
