import { useMemo } from 'react';
import { EntityRow } from '../../components/cards/EntityRow';
import { RowThumbnail } from '../../components/photos/RowThumbnail';
import { usePacketThumbnail } from '../../hooks/packets/usePackets';
import { useLabels } from '../../hooks/settings/useSettings';
import { listItemPhotos } from '../../models/item';
import { convertToLocalClock } from '../../models/packets/senderClock';
import { describeStatus } from '../../models/packets/versionNotices';

/**
 * An incoming card or activity. `enqueueThumbnail` is the serial queue that all rows share.
 * `checkboxProps` go to ListRow, unless the item is a duplicate.
 */
export function PacketItemRow({ item, clockLeadMs, enqueueThumbnail, ...checkboxProps }) {
  const labels = useLabels();
  const subtitle = useMemo(() => describeStatus(item, labels), [item, labels]);
  const [photo] = listItemPhotos(item);
  const uri = usePacketThumbnail(photo, enqueueThumbnail);
  const entity = item.card ?? convertToLocalClock(item.activity, clockLeadMs);
  return (
    <EntityRow
      itemType={item.itemType}
      // With its id, the row would show the state of the stored item that has the same id.
      entity={{ ...entity, id: null }}
      subtitle={subtitle}
      {...(uri && { leading: <RowThumbnail photos={[{ ...photo, status: 'ready', uri }]} /> })}
      {...(item.status !== 'duplicate' && checkboxProps)}
    />
  );
}
