import { useRef } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../models/photos/photo';
import { colors, sharedStyles, sizes, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';

const TILE_SIZE = 80;

/** Numbered thumbnails of `photos`. `onAdd(source)` receives 'camera' or 'library'. */
export function PhotoStrip({ photos, onAdd, onOpen }) {
  const scrollViewRef = useRef(null);
  const photoCountRef = useRef(photos.length);

  function revealAddedPhoto() {
    if (photos.length > photoCountRef.current) {
      scrollViewRef.current.scrollToEnd();
    }
    photoCountRef.current = photos.length;
  }

  return (
    <Section title="Photos" detail={photos.length > 0 && `${photos.length} of ${MAX_PHOTO_COUNT}`}>
      {photos.length > 0 && (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealAddedPhoto}
          contentContainerStyle={sharedStyles.row}
        >
          {photos.map((photo) => (
            <Touchable
              key={photo.id}
              label={`Open photo P${photo.shortId}`}
              style={styles.tile}
              onPress={() => onOpen(photo)}
            >
              <PhotoImage photo={photo} style={sharedStyles.fill} />
              <Text style={styles.number} maxFontSizeMultiplier={1.5}>
                P{photo.shortId}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <View style={sharedStyles.row}>
        <Button
          title="Camera"
          icon="camera-outline"
          variant="secondary"
          style={sharedStyles.fill}
          onPress={() => onAdd('camera')}
        />
        <Button
          title="Library"
          icon="images-outline"
          variant="secondary"
          style={sharedStyles.fill}
          onPress={() => onAdd('library')}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.border,
  },
  number: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopRightRadius: sizes.borderRadius,
    backgroundColor: colors.text,
    color: colors.surface,
    fontSize: 13,
    fontWeight: '700',
  },
});
