import { View } from 'react-native';
import { EntityRow } from '../../components/cards/EntityRow';
import { RowThumbnail } from '../../components/photos/RowThumbnail';
import { usePacketThumbnail } from '../../hooks/packets/usePackets';
import { listItemPhotos } from '../../models/item';
import { convertToLocalClock } from '../../models/packets/senderClock';
import { ConflictDifferences } from './ConflictDifferences';

const STATUS_LABELS = { conflict: 'Conflict', duplicate: 'Duplicate · skipped' };

/**
 * An incoming card or activity. `enqueueThumbnail` is the serial queue that all rows share.
 * `checkboxProps` go to ListRow, unless the item is a duplicate.
 */
export function PacketItemRow({ item, clockLeadMs, enqueueThumbnail, ...checkboxProps }) {
  const [photo] = listItemPhotos(item);
  const uri = usePacketThumbnail(photo, enqueueThumbnail);
  const entity = item.card ?? convertToLocalClock(item.activity, clockLeadMs);
  return (
    <View>
      <EntityRow
        itemType={item.itemType}
        // With its id, the row would show the state of the stored item that has the same id.
        entity={{ ...entity, id: null }}
        subtitle={STATUS_LABELS[item.status]}
        {...(uri && { leading: <RowThumbnail photos={[{ ...photo, status: 'ready', uri }]} /> })}
        {...(item.status !== 'duplicate' && checkboxProps)}
      />
      {item.status === 'conflict' && <ConflictDifferences item={item} />}
    </View>
  );
}
