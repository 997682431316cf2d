import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { UserError } from '../utils/UserError';

async function shareFile({ uri, mimeType }) {
  // iOS would append the extension of `mimeType` to the file name.
  await shareAsync(uri, Platform.OS === 'android' ? { mimeType } : {});
}

async function previewFile({ uri, mimeType }) {
  const file = new File(uri);
  if (!(await file.canPreview({ mimeType }))) {
    throw new UserError('This phone has no viewer for this file. Use Share to send it.');
  }
  await file.preview({ mimeType });
}

export const sharing = { shareFile, previewFile };
