import { normalizeSpaces } from '../models/names';

export const DEFAULT_LABELS = { group: 'Group', subgroup: 'Subgroup' };

const STORAGE_KEYS = { group: 'groupLabel', subgroup: 'subgroupLabel' };

/** Returns the user's words for "Group" and "Subgroup". */
export async function getLabels(keyValueStore) {
  return {
    group: (await keyValueStore.getItem(STORAGE_KEYS.group)) || DEFAULT_LABELS.group,
    subgroup: (await keyValueStore.getItem(STORAGE_KEYS.subgroup)) || DEFAULT_LABELS.subgroup,
  };
}

/** Stores the label of `level`, 'group' or 'subgroup'. A blank `label` restores the default. */
export function setLabel(keyValueStore, level, label) {
  return keyValueStore.setItem(STORAGE_KEYS[level], normalizeSpaces(label));
}
