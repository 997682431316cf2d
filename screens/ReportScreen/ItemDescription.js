import { StyleSheet, Text, View } from 'react-native';
import { VersionBadge } from '../../components/packets/VersionBadge';
import { RowThumbnail } from '../../components/photos/RowThumbnail';
import { STATE_LABELS } from '../../models/activities/activity';
import { formatCaptureTime } from '../../models/captureTime';
import { getItemTitle } from '../../models/reports/reportItems';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';

const ITEM_ICONS = { card: 'document-text-outline', activity: 'stopwatch-outline' };

function formatDetails({ createdAt, utcOffsetMinutes, photoCount }) {
  if (utcOffsetMinutes === null) {
    return STATE_LABELS.idle;
  }
  const time = formatCaptureTime(createdAt, utcOffsetMinutes, 'd MMM, HH:mm');
  return photoCount > 0 ? `${time} · ${formatCount(photoCount, 'photo')}` : time;
}

/** The number, thumbnail, title, group and time of the item row `item`. */
export function ItemDescription({ item, position, titleLineCount = 1 }) {
  const groupNames = [item.subgroupName, item.groupName].filter(Boolean).join(' · ');
  return (
    <View style={sharedStyles.row}>
      <Text style={[typography.title, styles.position]}>{position}</Text>
      <RowThumbnail photos={item.thumbnailPhotos} icon={ITEM_ICONS[item.itemType]} />
      <View style={styles.lines}>
        <Text testID="item-title" style={typography.title} numberOfLines={titleLineCount}>
          {getItemTitle(item)}
        </Text>
        {groupNames !== '' && (
          <Text style={typography.caption} numberOfLines={1}>
            {groupNames}
          </Text>
        )}
        <Text style={typography.caption} numberOfLines={1}>
          {formatDetails(item)}
        </Text>
        <VersionBadge itemId={item.itemId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    minWidth: spacing.xl,
    color: colors.accent,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  lines: { flex: 1, gap: 2, paddingLeft: spacing.xs },
});
