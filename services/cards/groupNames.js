// An `item` is `{ id, name, level }`, where `level` is 'group' or 'subgroup'.
import {
  deleteGroup,
  deleteSubgroup,
  DuplicateNameError,
  mergeGroup,
  mergeSubgroup,
  renameGroup,
  renameSubgroup,
} from '../../storage/groups';
import { confirmDestructiveAction } from '../dialogs';

const OPERATIONS_BY_LEVEL = {
  group: { renameRow: renameGroup, mergeRow: mergeGroup, deleteRow: deleteGroup },
  subgroup: { renameRow: renameSubgroup, mergeRow: mergeSubgroup, deleteRow: deleteSubgroup },
};

/**
 * Renames `item`. If the name exists, it offers to merge the two, and throws the DuplicateNameError
 * if the user declines.
 */
export async function changeName(runtime, item, nameInput) {
  const { renameRow, mergeRow } = OPERATIONS_BY_LEVEL[item.level];
  try {
    await renameRow(runtime.database, item.id, nameInput);
  } catch (error) {
    const shouldMerge =
      error instanceof DuplicateNameError && (await confirmMerge(runtime, item, error.existingRow));
    if (!shouldMerge) {
      throw error;
    }
    await mergeRow(runtime.database, item.id, error.existingRow.id);
  }
}

function confirmMerge(runtime, item, target) {
  return confirmDestructiveAction(runtime, {
    title: `Merge into “${target.name}”?`,
    message: `That name already exists. Everything in “${item.name}” moves there. This cannot be undone.`,
    confirmLabel: 'Merge',
  });
}

/** Asks the user, then deletes `item`, which no card, activity or draft may use. */
export async function deleteUnusedName(runtime, item) {
  const isConfirmed = await confirmDestructiveAction(runtime, {
    title: `Delete “${item.name}”?`,
    message:
      item.level === 'group'
        ? 'No card or activity uses it. Any names under it are deleted too.'
        : 'No card or activity uses it.',
  });
  if (isConfirmed) {
    await OPERATIONS_BY_LEVEL[item.level].deleteRow(runtime.database, item.id);
  }
}
