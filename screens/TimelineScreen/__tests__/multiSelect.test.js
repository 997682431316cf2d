import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { enterText, flushUpdates, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeCardSeries } from '../../../dev/testing/storeCardSeries';
import { storeCard, storeReport } from '../../../dev/testing/storeEntities';
import * as cardModel from '../../../models/cards/card';
import { getCards } from '../../../storage/cards';
import { listReportItems } from '../../../storage/reportItems';
import { setLabel } from '../../../storage/settings';
import { replaceTags } from '../../../storage/tags';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

afterEach(() => jest.restoreAllMocks());

async function selectCards(firstTitle, ...otherTitles) {
  await renderApp(runtime);
  fireEvent(await screen.findByRole('button', { name: firstTitle }), 'longPress');
  await flushUpdates();
  for (const title of otherTitles) {
    await pressControl(title, 'checkbox');
  }
}

describe('selecting cards', () => {
  beforeEach(() => storeCardSeries(runtime, 3));

  it('starts with the long-pressed card', async () => {
    await selectCards('Card 1');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Card 1/);
    expect(screen.getByText('1 selected')).toBeVisible();
  });

  it('shows a text label for each action', async () => {
    await selectCards('Card 1');

    for (const title of ['Share packet', 'Set group', 'Tag', 'Delete', 'Add to report']) {
      expect(screen.getByText(title)).toBeVisible();
    }
  });

  it('names the group action with the user’s label', async () => {
    await setLabel(runtime.keyValueStore, 'group', 'Client');

    await selectCards('Card 1');

    expect(await screen.findByText('Set Client')).toBeVisible();
  });

  it('disables the actions while no card is selected', async () => {
    await selectCards('Card 1', 'Card 1');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('renders only the toggled row again', async () => {
    await selectCards('Card 0');
    // CardRow calls getCardTitle once per render.
    const getCardTitle = jest.spyOn(cardModel, 'getCardTitle');

    await pressControl('Card 2', 'checkbox');

    expect(getCardTitle.mock.calls.map(([card]) => card.text)).toEqual(['Card 2']);
  });

  it('ends on Cancel', async () => {
    await selectCards('Card 0');

    await pressControl('Cancel selection');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('ends on the back button', async () => {
      await selectCards('Card 0');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByRole('checkbox')).toBeNull();
    });
  }
});

describe('selecting more cards than are loaded', () => {
  beforeEach(async () => {
    await storeCardSeries(runtime, 250);
    await storeCard(runtime, { createdAt: '2027-02-20T18:00:00.000Z' });
    await selectCards('Card 0');
  });

  it('selects every card of a day', async () => {
    await pressControl('Select 1 March 2027', 'checkbox');

    expect(await screen.findByText('250 selected')).toBeVisible();
  });

  it('selects all cards', async () => {
    await pressControl('Select all');

    expect(await screen.findByText('251 selected')).toBeVisible();
  });

  it('deselects a day and keeps the other days', async () => {
    await pressControl('Select all');

    await pressControl('Select 1 March 2027', 'checkbox');

    expect(await screen.findByText('1 selected')).toBeVisible();
  });
});

describe('actions on the selection', () => {
  let cardIds;

  beforeEach(async () => {
    cardIds = (await storeCardSeries(runtime, 3)).map((card) => card.id);
    await selectCards('Card 0', 'Card 2');
  });

  it('sets a group that is created inline', async () => {
    await pressControl('Set group');
    await pressControl('Group: None');
    await enterText('Group name', 'Harbor');
    await pressControl('Create “Harbor”');
    await pressControl('Apply to 2 cards');

    const cards = await getCards(runtime.database, cardIds);
    expect(cards.map((card) => card.groupName)).toEqual(['Harbor', null, 'Harbor']);
  });

  it('lists the groups without a second native modal', async () => {
    await pressControl('Set group');

    await pressControl('Group: None');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('shows how many cards already had 24 tags', async () => {
    const tags = Array.from({ length: 24 }, (_, index) => `tag ${index}`);
    await replaceTags(runtime.database, [{ id: cardIds[0], tags }]);

    await pressControl('Tag');
    await enterText('New tag', 'leak');
    await pressControl('Tag 2 cards');

    expect(await screen.findByText('Tagged 1 card. 1 card already had 24 tags.')).toBeOnTheScreen();
  });

  it('deletes the cards after a confirmation', async () => {
    runtime.dialogs.queueButtonPress('Delete');

    await pressControl('Delete');

    expect(await screen.findByRole('button', { name: /^Card/ })).toHaveTextContent(/Card 1/);
  });

  it('keeps the cards and the selection if the deletion is cancelled', async () => {
    runtime.dialogs.queueButtonPress('Cancel');

    await pressControl('Delete');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('adds the cards to a report, oldest first', async () => {
    const report = await storeReport(runtime, []);

    await pressControl('Add to report');
    await pressControl(report.title);

    const items = await listReportItems(runtime.database, report.id);
    expect(items.map((item) => item.itemId)).toEqual([cardIds[2], cardIds[0]]);
  });
});
