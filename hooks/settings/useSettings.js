import { parseInheritRadius } from '../../models/location/inheritance';
import { DEFAULT_LABELS } from '../../models/names';
import { exportAllData } from '../../services/settings/exportAllData';
import { getLabels, getSettings, setLabel, updateSettings } from '../../storage/settings';
import { useAutoSave } from '../ui/useAutoSave';
import { useDataExportJob } from '../ui/useDataExportJob';
import { useDataQuery } from '../ui/useDataQuery';

export function useSettingsQuery() {
  return useDataQuery(['settings'], ({ database }) => getSettings(database));
}

/** Returns `{ group, subgroup }`, the user's words for the two levels. */
export function useLabels() {
  const query = useDataQuery(['labels'], ({ keyValueStore }) => getLabels(keyValueStore));
  return query.data ?? DEFAULT_LABELS;
}

/** Returns the typed `label` of `level`, which is blank for the default, and saves each change. */
export function useLabelForm(level) {
  const storedLabel = useLabels()[level];
  const { edits, changeFields, errorMessage } = useAutoSave(async (runtime, { label }) => {
    await setLabel(runtime.keyValueStore, level, label);
    runtime.dataChanges.emit();
  });
  return {
    label: edits.label ?? (storedLabel === DEFAULT_LABELS[level] ? '' : storedLabel),
    changeLabel: (label) => changeFields({ label }),
    errorMessage,
  };
}

/** Returns `storedSettings` with this screen's edits, and the functions that save them. */
export function useSettingsForm(storedSettings) {
  const { edits, changeFields, errorMessage } = useAutoSave(async (runtime, fields) => {
    await updateSettings(runtime.database, fields);
    runtime.dataChanges.emit();
  });
  return {
    settings: { ...storedSettings, ...edits },
    changeSettings: changeFields,
    saveInheritRadius: ({ database }, input) =>
      updateSettings(database, { inheritRadiusM: parseInheritRadius(input) }),
    errorMessage,
  };
}

/** Returns the job for Export all data. */
export function useDataExport({ includePhotos }) {
  return useDataExportJob(exportAllData, { includePhotos });
}
