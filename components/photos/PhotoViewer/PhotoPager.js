import { StyleSheet, Text, View } from 'react-native';
import { formatCaptureTime, getUtcOffsetMinutes } from '../../../models/captureTime';
import { colors, sharedStyles, sizes, spacing, typography } from '../../../theme';
import { IconButton } from '../../ui/IconButton';
import { PhotoGallery } from './PhotoGallery';
import { PhotoViewport } from './PhotoViewport';

/**
 * The gallery of `photos` at `photo`, above that photo's time and the buttons that page through them.
 * `ownerUtcOffsetMinutes` applies to a photo that has no offset of its own.
 */
export function PhotoPager({ photo, photos, ownerUtcOffsetMinutes, onSelect }) {
  const index = photos.findIndex(({ id }) => id === photo.id);
  const selectIndex = (nextIndex) => onSelect(photos[nextIndex]);
  const utcOffsetMinutes =
    photo.utcOffsetMinutes ?? ownerUtcOffsetMinutes ?? getUtcOffsetMinutes(new Date(photo.takenAt));

  return (
    <>
      <PhotoViewport>
        {(bounds) => (
          <PhotoGallery photos={photos} index={index} bounds={bounds} onChangeIndex={selectIndex} />
        )}
      </PhotoViewport>
      <View style={styles.bar}>
        <Text style={[styles.text, sharedStyles.fill]}>
          Taken {formatCaptureTime(photo.takenAt, utcOffsetMinutes, 'd MMM yyyy, HH:mm')}
        </Text>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              color={colors.surface}
              disabled={index === 0}
              onPress={() => selectIndex(index - 1)}
            />
            <Text style={styles.text}>
              {index + 1}/{photos.length}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              color={colors.surface}
              disabled={index === photos.length - 1}
              onPress={() => selectIndex(index + 1)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    backgroundColor: colors.text,
  },
  text: { ...typography.caption, color: colors.surface },
});
