import { QueryView } from '../../components/ui/QueryView';
import { useVersionSetsQuery } from '../../hooks/packets/useVersions';
import { ImportOutcome } from './ImportOutcome';

/** Reports the `result` of importPacket, with the versions that it left to choose between. */
export function ImportResult({ result }) {
  const query = useVersionSetsQuery([...result.cardIds, ...result.activityIds]);
  return (
    <QueryView query={query}>
      {(versionSets) => <ImportOutcome result={result} versionSets={versionSets} />}
    </QueryView>
  );
}
