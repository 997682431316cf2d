import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { UserError } from '../../utils/UserError';
import { sharing } from '../sharing';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/a.pdf', mimeType: 'application/pdf' };

it('passes mimeType to the share sheet on Android only', async () => {
  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(
    FILE.uri,
    Platform.select({ android: { mimeType: FILE.mimeType }, ios: {} }),
  );
});

it('previews a file that has a viewer', async () => {
  const preview = jest.fn();
  File.mockImplementation(() => ({ canPreview: async () => true, preview }));

  await sharing.previewFile(FILE);

  expect(preview).toHaveBeenCalledWith({ mimeType: FILE.mimeType });
});

it('rejects with a UserError when no viewer is installed', async () => {
  File.mockImplementation(() => ({ canPreview: async () => false }));

  await expect(sharing.previewFile(FILE)).rejects.toThrow(UserError);
});
