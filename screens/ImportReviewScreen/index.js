import { useEffect, useState } from 'react';
import { ImportResult } from './ImportResult';
import { PacketFileView } from './PacketFileView';

/** Reviews and imports the packet at `route.params.uri`, a copy in the cache directory. */
export function ImportReviewScreen({ navigation, route }) {
  const [result, setResult] = useState(null);
  useEffect(() => {
    if (result) {
      // A review above this one reads the parameter; see ContinueButton.
      navigation.setParams({ isImported: true });
    }
  }, [navigation, result]);

  return result ? (
    <ImportResult result={result} />
  ) : (
    <PacketFileView uri={route.params.uri} onImported={setResult} />
  );
}
