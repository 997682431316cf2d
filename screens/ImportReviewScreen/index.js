import { useState } from 'react';
import { ImportResult } from './ImportResult';
import { PacketFileView } from './PacketFileView';

/** Reviews and imports the packet at `route.params.uri`, a copy in the cache directory. */
export function ImportReviewScreen({ route }) {
  const [result, setResult] = useState(null);
  return result ? (
    <ImportResult result={result} />
  ) : (
    <PacketFileView uri={route.params.uri} onImported={setResult} />
  );
}
