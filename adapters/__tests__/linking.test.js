import * as Linking from 'expo-linking';
import { linking } from '../linking';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'app://activities/new',
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

it('clears the initial URL that it returns', async () => {
  expect(await linking.getInitialUrl()).toBe('app://activities/new');
  expect(Linking.clearInitialURL).toHaveBeenCalled();
});

it("passes an event's URL to the listener", () => {
  const listener = jest.fn();
  linking.subscribeToUrls(listener);

  const [, onEvent] = Linking.addEventListener.mock.lastCall;
  onEvent({ url: 'content://mail/7' });

  expect(listener).toHaveBeenCalledWith('content://mail/7');
});

it('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });

  const unsubscribe = linking.subscribeToUrls(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

it('passes a URL that arrived before the subscription to the listener', () => {
  const listener = jest.fn();

  linking.subscribeToUrls(listener);

  expect(listener).toHaveBeenCalledWith('app://activities/new');
});
