import { pickLogo, removeLogo } from '../../services/reports/logo';
import { getLetterhead, updateSettings } from '../../storage/settings';
import { useAction } from '../ui/useAction';
import { useAutoSave } from '../ui/useAutoSave';
import { useFormQuery } from '../ui/useDataQuery';

export function useLetterheadQuery() {
  return useFormQuery(['letterhead'], ({ database }) => getLetterhead(database));
}

/** Returns `storedLetterhead` with this screen's edits, and the functions that save changes to it. */
export function useLetterheadForm(storedLetterhead) {
  const { edits, changeFields, errorMessage } = useAutoSave(async (runtime, fields) => {
    await updateSettings(runtime.database, fields);
    runtime.dataChanges.emit();
  });
  const [chooseLogo, isChoosingLogo] = useAction(pickLogo);
  const [clearLogo] = useAction(removeLogo);
  return {
    letterhead: { ...storedLetterhead, ...edits },
    changeLetterhead: changeFields,
    chooseLogo,
    isChoosingLogo,
    clearLogo,
    errorMessage,
  };
}
