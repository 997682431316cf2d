import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { formatItemCounts } from '../../models/reports/reportItems';
import { formatCount } from '../../utils/formatCount';
import { formatFileSize } from '../../utils/formatFileSize';

/** The size and content of a packet. `estimate` comes from usePacketExport. */
export function PacketSize({ estimate, cardCount, activityCount }) {
  const { photoCount, volumeCount, missingPhotoCount } = estimate.data ?? {};
  const isEmpty = cardCount + activityCount === 0;
  return (
    <>
      <ListRow
        leading={<IconTile icon="cube-outline" />}
        title={isEmpty ? 'Choose an activity to share' : describeSize(estimate)}
        titleLineCount={2}
        subtitle={!isEmpty && formatItemCounts({ cardCount, activityCount, photoCount })}
      />
      {volumeCount > 1 && (
        <Notice
          message={`This packet is split into ${volumeCount} files. Each one opens on its own.`}
        />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          tone="error"
          message={`${formatCount(missingPhotoCount, 'photo')} could not be read and will be left out.`}
        />
      )}
      {estimate.errorMessage && <Notice tone="error" message={estimate.errorMessage} />}
    </>
  );
}

function describeSize({ data, errorMessage }) {
  if (data) {
    return formatFileSize(data.byteCount);
  }
  return errorMessage ? 'Size unknown' : 'Working out the size…';
}
