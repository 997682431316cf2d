import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../../../components/ui/Touchable';
import { DEVICE_LOCATION } from '../../../dev/testing/builders';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  advanceTime,
  emitUrl,
  enterText,
  pressControl,
  pressImmediately,
  renderApp,
} from '../../../dev/testing/renderApp';
import { storeCard } from '../../../dev/testing/storeEntities';
import { getDraft } from '../../../storage/draft';

describe('a destructive control', () => {
  const onPress = jest.fn();
  const emitLayout = (y) =>
    fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout: { x: 0, y } } });

  beforeEach(() => {
    onPress.mockClear();
    render(<Touchable label="Delete" isDestructive onPress={onPress} />);
    emitLayout(0);
  });

  it.each([
    { delayMs: 399, expectedCallCount: 0 },
    { delayMs: 400, expectedCallCount: 1 },
  ])(
    'acts $expectedCallCount times $delayMs ms after it appears',
    async ({ delayMs, expectedCallCount }) => {
      await advanceTime(delayMs);

      await pressImmediately('Delete');

      expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('ignores a second touch that a busy JavaScript thread handles late', async () => {
    await advanceTime(1000);
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { timestamp: 5000 } });
    await advanceTime(1000);

    fireEvent.press(screen.getByRole('button'), { nativeEvent: { timestamp: 5200 } });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a press after it moves', async () => {
    await advanceTime(1000);
    emitLayout(48);

    await pressImmediately('Delete');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('any other control', () => {
  it('responds at once', async () => {
    const onPress = jest.fn();
    render(<Touchable label="Save" onPress={onPress} />);

    await pressImmediately('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('the second tap of a double tap', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await createTestRuntime();
  });

  it('on + does not clear the position', async () => {
    await renderApp(runtime);
    await pressControl('New card');

    await pressImmediately('Clear location');

    expect(await getDraft(runtime.database)).toMatchObject(DEVICE_LOCATION);
  });

  it('on a tag removes no second tag', async () => {
    await renderApp(runtime);
    await pressControl('New card');
    await enterText('New tag', 'leak, pump,');
    await pressControl('Remove tag leak');

    await pressImmediately('Remove tag pump');

    expect(await getDraft(runtime.database)).toMatchObject({ tags: ['pump'] });
  });

  it('on a suggested tag does not add it again', async () => {
    await storeCard(runtime, { text: 'Seal leaks', tags: ['leak'] });
    await renderApp(runtime);
    await pressControl('Seal leaks');
    await pressControl('Remove tag leak');

    await pressImmediately('Add tag leak');

    expect(await getDraft(runtime.database)).toMatchObject({ tags: [] });
  });

  it('on Start later opens no delete dialog', async () => {
    await renderApp(runtime);
    await emitUrl(runtime, 'app://activities/new');
    await enterText('Activity title', 'Pump test');
    await pressControl('Start later');

    await pressImmediately('Delete activity');

    expect(runtime.dialogs.getShownDialogs()).toEqual([]);
  });
});
