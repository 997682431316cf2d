import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { formatBackupTime, formatEntityCounts } from '../../models/backups/backupMessages';

/** The time and the whole content of `backup`, a result of openBackups. */
export function BackupRow({ backup, onPress }) {
  const { exportedAt, totals } = backup;
  return (
    <ListRow
      leading={<IconTile icon="save-outline" />}
      title={exportedAt ? formatBackupTime(exportedAt) : 'Photos of an export'}
      titleLineCount={2}
      subtitle={formatEntityCounts(totals) || 'No cards'}
      onPress={onPress}
    />
  );
}
