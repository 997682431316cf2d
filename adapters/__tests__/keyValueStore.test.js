import { keyValueStore } from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => keyValueStore.setItem('label', 'Client'));

it('returns a stored value', async () => {
  expect(await keyValueStore.getItem('label')).toBe('Client');
});

it('returns null after clear', async () => {
  await keyValueStore.clear();

  expect(await keyValueStore.getItem('label')).toBeNull();
});
