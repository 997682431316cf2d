import { BackupsView } from './BackupsView';
import { SourcePicker } from './SourcePicker';

/** The optional `route.params.entries` are picked entries; see externalStorage in docs/adapters.md. */
export function RestoreScreen({ navigation, route }) {
  const entries = route.params?.entries;
  const changeEntries = (newEntries) => navigation.setParams({ entries: newEntries });
  return entries ? (
    <BackupsView entries={entries} onChooseAnother={() => changeEntries(undefined)} />
  ) : (
    <SourcePicker onPicked={changeEntries} />
  );
}
