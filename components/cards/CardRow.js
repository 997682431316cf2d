import { StyleSheet, Text, View } from 'react-native';
import { useLocationStatus } from '../../hooks/location/useLocation';
import { formatCaptureTime } from '../../models/captureTime';
import { getCardTitle } from '../../models/cards/card';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { LocationBadge } from '../location/LocationBadge';
import { VersionBadge } from '../packets/VersionBadge';
import { RowThumbnail } from '../photos/RowThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { GroupChips } from './GroupChips';

/**
 * A card in a list. `timePattern` is a date-fns format string, and `tags` replaces the card's tags.
 * Other props go to ListRow.
 */
export function CardRow({ card, tags = card.tags, timePattern = 'HH:mm', ...rowProps }) {
  const { status } = useLocationStatus(card.id, card);
  const time = formatCaptureTime(card.createdAt, card.utcOffsetMinutes, timePattern);
  const photoCount = card.photos.length;
  return (
    <ListRow
      leading={<RowThumbnail photos={card.photos} icon="document-text-outline" />}
      title={getCardTitle(card)}
      {...rowProps}
    >
      <View style={styles.details}>
        <Text style={typography.caption}>
          {photoCount > 0 ? `${time} · ${formatCount(photoCount, 'photo')}` : time}
        </Text>
        <LocationBadge status={status} />
      </View>
      <GroupChips item={card} />
      {tags.length > 0 && (
        <View style={styles.tags}>
          <Icon name="pricetag-outline" size={14} color={colors.textSecondary} />
          <Text style={[typography.caption, sharedStyles.fill]} numberOfLines={1}>
            {tags.join(', ')}
          </Text>
        </View>
      )}
      <VersionBadge itemId={card.id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { ...sharedStyles.wrappingRow, rowGap: 0 },
  tags: { ...sharedStyles.row, gap: spacing.xs },
});
