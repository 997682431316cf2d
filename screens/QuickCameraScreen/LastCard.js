import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { MAX_PHOTO_COUNT } from '../../models/photos/photo';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';

const THUMBNAIL_SIZE = 44;

/** The photos of the latest `card`, newest first. If it `isOpen`, the next photo joins them. */
export function LastCard({ card, cardCount, isOpen }) {
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.lines}>
        <Text style={[typography.title, styles.text]} maxFontSizeMultiplier={1.3}>
          {isOpen ? `Card ${cardCount}` : `${formatCount(cardCount, 'card')} saved`}
        </Text>
        <Text style={[typography.caption, styles.text]} maxFontSizeMultiplier={1.3}>
          {isOpen ? `${card.photos.length} of ${MAX_PHOTO_COUNT} photos` : 'Next photo, new card'}
        </Text>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.thumbnails}
      >
        {[...card.photos].reverse().map((photo) => (
          <PhotoImage key={photo.id} photo={photo} enforceEarlyResizing style={styles.thumbnail} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...sharedStyles.row,
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.backdrop,
  },
  lines: { flexShrink: 0 },
  text: { color: colors.surface },
  thumbnails: { gap: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: sizes.borderRadius,
  },
});
