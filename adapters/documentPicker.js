import { getDocumentAsync } from 'expo-document-picker';

async function pickFile() {
  // Android has no MIME type for the .ctxpkt extension, so a type filter would hide packets.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  return result.canceled ? null : result.assets[0].uri;
}

export const documentPicker = { pickFile };
