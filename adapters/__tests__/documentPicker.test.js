import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns the URI of the cached copy', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a' }] });

  expect(await documentPicker.pickFile()).toBe('file:///cache/a');
});

it('returns null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});
