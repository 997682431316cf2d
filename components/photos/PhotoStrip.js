import { useRef } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useIsUndecodable } from '../../hooks/photos/usePhotos';
import { MAX_PHOTO_COUNT } from '../../models/photos/photo';
import { colors, sharedStyles, sizes, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { MarkedUpPhoto } from './MarkedUpPhoto';
import { PhotoImage } from './PhotoImage';

const TILE_SIZE = { width: 80, height: 80 };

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
              <TileImage photo={photo} />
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

function TileImage({ photo }) {
  const isUndecodable = useIsUndecodable(photo.id);
  if (isUndecodable) {
    return <Icon name="alert-circle" color={colors.danger} />;
  }
  return photo.isMarkupEdited ? (
    <MarkedUpPhoto photo={photo} bounds={TILE_SIZE} fit="cover" />
  ) : (
    <PhotoImage photo={photo} style={TILE_SIZE} />
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.border,
  },
  number: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopRightRadius: sizes.borderRadius,
    backgroundColor: colors.text,
    color: colors.surface,
    fontSize: 13,
    fontWeight: '700',
  },
});
