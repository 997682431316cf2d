import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { getErrorMessage } from '../../hooks/ui/toasts';
import { describeOmittedPhotos } from '../../models/packets/packetNotices';
import { MAX_EMAIL_BYTE_COUNT } from '../../models/reports/exportNotices';
import { formatItemCounts } from '../../models/reports/reportItems';
import { formatFileSize } from '../../utils/formatFileSize';
import { sumBy } from '../../utils/sumBy';

/** The size and content of a packet. `estimateQuery` comes from usePacketExport. */
export function PacketSize({ estimateQuery, cardCount, activityCount }) {
  const { photoCount, volumeByteCounts = [], omissions = [] } = estimateQuery.data ?? {};
  const volumeCount = volumeByteCounts.length;
  const isEmpty = cardCount + activityCount === 0;
  return (
    <>
      <ListRow
        leading={<IconTile icon="cube-outline" />}
        title={isEmpty ? 'Choose an activity to share' : describeSize(estimateQuery)}
        titleLineCount={2}
        subtitle={!isEmpty && formatItemCounts({ cardCount, activityCount, photoCount })}
      />
      {volumeCount > 1 && (
        <Notice
          message={`This packet is split into ${volumeCount} files. Each one opens on its own.`}
        />
      )}
      {volumeByteCounts.some((byteCount) => byteCount > MAX_EMAIL_BYTE_COUNT) && (
        <Notice
          message={`${volumeCount > 1 ? 'These files' : 'This file'} may be too large to e-mail.`}
        />
      )}
      {omissions.length > 0 && <Notice tone="error" message={describeOmittedPhotos(omissions)} />}
      {estimateQuery.isError && (
        <Notice
          tone="error"
          message={getErrorMessage(estimateQuery.error, 'The size could not be worked out.')}
        />
      )}
    </>
  );
}

function describeSize({ data, isError }) {
  if (data) {
    return formatFileSize(sumBy(data.volumeByteCounts, Number));
  }
  return isError ? 'Size unknown' : 'Working out the size…';
}
