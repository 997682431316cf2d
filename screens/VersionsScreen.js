import { VersionList } from '../components/packets/VersionList';
import { Button } from '../components/ui/Button';
import { OutcomeScreen } from '../components/ui/OutcomeScreen';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { useVersionSetsQuery } from '../hooks/packets/useVersions';

/** Compares the versions of the items `route.params.itemIds`, or of all items that have several. */
export function VersionsScreen({ navigation, route }) {
  const query = useVersionSetsQuery(route.params?.itemIds);
  return (
    <QueryView query={query}>
      {(versionSets) =>
        versionSets.length > 0 ? (
          <Screen>
            <VersionList versionSets={versionSets} />
          </Screen>
        ) : (
          <OutcomeScreen
            icon="checkmark-circle-outline"
            title="Nothing left to compare"
            footer={<Button title="Done" onPress={navigation.goBack} />}
          />
        )
      }
    </QueryView>
  );
}
