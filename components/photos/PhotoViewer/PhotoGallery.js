import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '../../../theme';
import { MarkedUpPhoto } from '../MarkedUpPhoto';
import { PhotoViewport } from './PhotoViewport';

const DEFAULT_MAX_SCALE = 4;

/** A panorama or a long screenshot starts smaller, so it zooms further. */
function getMaxScale({ status, width, height }) {
  const aspectRatio = status === 'ready' ? Math.max(width / height, height / width) : 1;
  return Math.max(DEFAULT_MAX_SCALE, 2 * aspectRatio);
}

/** Shows `photos[index]` with pinch and double-tap zoom. A swipe calls `onChangeIndex(index)`. */
export function PhotoGallery({ photos, index, onChangeIndex }) {
  const galleryRef = useRef(null);
  const galleryIndexRef = useRef(index);
  const [zoomedIndex, setZoomedIndex] = useState(null);

  // Gallery holds its own index. Setting it after a swipe would interrupt the next swipe.
  useEffect(() => {
    if (index !== galleryIndexRef.current) {
      galleryIndexRef.current = index;
      galleryRef.current?.setIndex(index);
    }
  }, [index]);

  function handleIndexChange(galleryIndex) {
    if (galleryIndex !== galleryIndexRef.current) {
      galleryIndexRef.current = galleryIndex;
      onChangeIndex(galleryIndex);
    }
  }

  return (
    <PhotoViewport>
      {(bounds) => (
        // On Android a modal is a separate window, which needs its own gesture root.
        <GestureHandlerRootView style={StyleSheet.absoluteFill}>
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={index}
            windowSize={3}
            maxScale={getMaxScale(photos[index])}
            gap={spacing.lg}
            tapOnEdgeToItem={false}
            keyExtractor={(photo) => photo.id}
            onIndexChange={handleIndexChange}
            onZoomBegin={setZoomedIndex}
            renderItem={(photo, photoIndex) => (
              <MarkedUpPhoto
                photo={photo}
                bounds={bounds}
                isZoomed={photoIndex === zoomedIndex}
                aria-hidden={photoIndex !== index}
              />
            )}
          />
        </GestureHandlerRootView>
      )}
    </PhotoViewport>
  );
}
