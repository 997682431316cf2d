import { useNavigation } from '@react-navigation/native';
import { useUnresolvedVersions } from '../../hooks/packets/useVersions';
import { describeUnresolvedVersions } from '../../models/packets/versionNotices';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Leads to the Versions screen while any item, or the item `itemId`, has several versions. */
export function VersionsNotice({ itemId }) {
  const navigation = useNavigation();
  const rowSets = useUnresolvedVersions().filter(
    (rows) => !itemId || rows.some((row) => row.itemId === itemId),
  );
  if (rowSets.length === 0) {
    return null;
  }
  return (
    <Notice message={describeUnresolvedVersions(rowSets)}>
      <Button
        title="Compare"
        label="Compare versions"
        variant="text"
        onPress={() => navigation.navigate('Versions', { itemIds: itemId && [itemId] })}
      />
    </Notice>
  );
}
