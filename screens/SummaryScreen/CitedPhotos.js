import { FlatList, StyleSheet, Text } from 'react-native';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { colors, sizes, spacing, typography } from '../../theme';

const PHOTO_SIZE = 80;

/** Thumbnails that call `onOpen(reference)`. They are larger targets than the chips in the text. */
export function CitedPhotos({ photos, onOpen }) {
  return (
    <Section title="Cited photos">
      <FlatList
        horizontal
        data={photos}
        contentContainerStyle={styles.list}
        renderItem={({ item: photo }) => (
          <Touchable
            label={`Open photo ${photo.reference}`}
            style={styles.tile}
            onPress={() => onOpen(photo.reference)}
          >
            <PhotoImage photo={photo} style={styles.photo} />
            <Text style={typography.caption}>{photo.reference}</Text>
          </Touchable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  tile: { alignItems: 'center', gap: spacing.xs },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.border,
  },
});
