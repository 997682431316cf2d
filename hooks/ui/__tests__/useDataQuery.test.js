import { screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { createSamplePhoto } from '../../../dev/sampleData/createSamplePhoto';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  enterText,
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { openStoredReport } from '../../../dev/testing/reportSteps';
import { storeCard } from '../../../dev/testing/storeEntities';
import { storePendingPhoto } from '../../../dev/testing/storePendingPhoto';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

describe('with a pending photo and 10 MB free', () => {
  it.each(['Export', 'Report settings'])('%s shows one message', async (screenName) => {
    const card = await storeCard(runtime);
    await storePendingPhoto(runtime, { cardId: card.id }, await createSamplePhoto({ seed: 1 }));
    runtime.fileSystem.setAvailableBytes(10_000_000);
    await openStoredReport(runtime, [card]);
    const showToast = jest.spyOn(Toast, 'show');

    await pressControl(screenName);
    await advanceTime(1000);

    expect(showToast.mock.calls).toEqual([[{ type: 'error', text1: 'Not enough space' }]]);
  });
});

describe('a failed refetch', () => {
  const error = new Error('SQLITE_IOERR');
  let getItemSpy;

  beforeEach(async () => {
    await renderApp(runtime);
    await openTab('Settings');
    await screen.findByLabelText('Group label');
    await flushUpdates();
    getItemSpy = jest.spyOn(runtime.keyValueStore, 'getItem').mockRejectedValue(error);
    await enterText('Group label', 'Client');
  });

  it('is logged', () => {
    expect(console.error).toHaveBeenCalledWith(error);
  });

  it('shows a notice', async () => {
    expect(await screen.findByText('This screen could not be updated.')).toBeVisible();
  });

  it('is repeated by Try again', async () => {
    getItemSpy.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByText('Edit Client and Subgroup names')).toBeVisible();
  });
});
