import { describeRemovedPhotos } from '../../models/packets/versionNotices';
import { findNewestVersion, listSuccessorChoices } from '../../models/packets/versions';
import { describeItems } from '../../models/reports/reportItems';
import { confirmDestructiveAction } from '../../services/dialogs';
import { keepVersions } from '../../services/packets/keepVersions';
import { loadVersionSets } from '../../services/packets/loadVersionSets';
import { insertKeptVersionIds } from '../../storage/versionRecords';
import { listUnresolvedVersions } from '../../storage/versions';
import { showSuccessToast } from '../ui/toasts';
import { useAction } from '../ui/useAction';
import { useDataQuery, useFormQuery } from '../ui/useDataQuery';

/** Every list row observes this query, so mounting one must not load it again. */
function useUnresolvedVersionsQuery(select) {
  const options = { staleTime: Infinity, select };
  return useDataQuery(['unresolvedVersions'], loadUnresolvedVersions, options);
}

async function loadUnresolvedVersions({ database }) {
  const rowSets = await listUnresolvedVersions(database);
  const agesByItemId = {};
  for (const rows of rowSets) {
    const newestRow = findNewestVersion(rows);
    for (const row of rows) {
      agesByItemId[row.itemId] = row === newestRow ? 'newer' : 'older';
    }
  }
  return { rowSets, agesByItemId };
}

/** Returns the result of listUnresolvedVersions, which is empty while it loads. */
export function useUnresolvedVersions() {
  return useUnresolvedVersionsQuery((data) => data.rowSets).data ?? [];
}

/** Returns 'newer' or 'older' if the card or activity `itemId` has another version, otherwise null. */
export function useVersionAge(itemId) {
  return useUnresolvedVersionsQuery((data) => data.agesByItemId[itemId]).data ?? null;
}

/** Returns the query for loadVersionSets. */
export function useVersionSetsQuery(itemIds) {
  return useFormQuery(['versionSets', itemIds], (runtime) => loadVersionSets(runtime, itemIds));
}

/** Returns the actions that resolve the version sets of useVersionSetsQuery. */
export function useVersionActions() {
  const [keepVersion, isKeepingVersion] = useAction(async (runtime, choice) => {
    const subject = choice.versions.length === 2 ? 'version is' : 'versions are';
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: 'Keep only this version?',
      message: [
        `The other ${subject} deleted, and your reports use this one.`,
        describeRemovedPhotos([choice]),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Keep only this',
    });
    if (isConfirmed) {
      await keepVersions(runtime, [choice]);
    }
  });

  const [keepSuccessors, isKeepingSuccessors] = useAction(async (runtime, versionSets) => {
    const choices = listSuccessorChoices(versionSets);
    const message = describeRemovedPhotos(choices);
    const dialog = { title: 'Use theirs?', message, confirmLabel: 'Use theirs' };
    if (message === null || (await confirmDestructiveAction(runtime, dialog))) {
      await keepVersions(runtime, choices);
      showSuccessToast(`Updated ${describeItems(choices.map((choice) => choice.keptVersion))}`);
    }
  });

  const [keepAllVersions] = useAction(({ database }, versions) =>
    insertKeptVersionIds(
      database,
      versions.map((version) => version.itemId),
    ),
  );

  const isRunning = isKeepingVersion || isKeepingSuccessors;
  return { keepVersion, keepSuccessors, keepAllVersions, isRunning };
}
