import {
  createContext,
  memo,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '../../../theme';
import { MarkedUpPhoto } from '../MarkedUpPhoto';

const DEFAULT_MAX_SCALE = 4;

const PageContext = createContext(null);

/**
 * Shows `photos[index]` within the size `bounds`, with pinch and double-tap zoom. A swipe calls
 * `onChangeIndex(index)`.
 */
export function PhotoGallery({ photos, index, bounds, onChangeIndex }) {
  const galleryRef = useRef(null);
  const [initialIndex] = useState(index);
  const [galleryIndex, setGalleryIndex] = useState(index);
  const [zoomedIndex, setZoomedIndex] = useState(null);

  // Gallery holds its own index, so each of the two follows a change of the other.
  const followIndex = useEffectEvent(() => {
    if (index !== galleryIndex) {
      galleryRef.current.setIndex(index);
    }
  });
  const followSwipe = useEffectEvent(() => {
    if (index !== galleryIndex) {
      onChangeIndex(galleryIndex);
    }
  });
  useEffect(() => followIndex(), [index]);
  useEffect(() => followSwipe(), [galleryIndex]);

  return (
    // On Android a modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <PageContext value={{ photos, index, bounds, zoomedIndex }}>
        <MemoizedGallery
          ref={galleryRef}
          pageCount={photos.length}
          initialIndex={initialIndex}
          maxScale={getMaxScale(photos[index])}
          onIndexChange={setGalleryIndex}
          onZoomBegin={setZoomedIndex}
        />
      </PageContext>
    </GestureHandlerRootView>
  );
}

// Each render of Gallery resets its zoom and cancels a swipe, so the pages get their data by context.
const MemoizedGallery = memo(function PageGallery({ pageCount, ...galleryProps }) {
  return (
    <Gallery
      data={[...Array(pageCount).keys()]}
      renderItem={(pageIndex) => <Page pageIndex={pageIndex} />}
      windowSize={3}
      gap={spacing.lg}
      tapOnEdgeToItem={false}
      {...galleryProps}
    />
  );
});

function Page({ pageIndex }) {
  const { photos, index, bounds, zoomedIndex } = useContext(PageContext);
  return (
    <MarkedUpPhoto
      photo={photos[pageIndex]}
      bounds={bounds}
      isZoomed={pageIndex === zoomedIndex}
      aria-hidden={pageIndex !== index}
    />
  );
}

/** A panorama or a long screenshot starts smaller, so it zooms further. */
function getMaxScale({ status, width, height }) {
  const aspectRatio = status === 'ready' ? Math.max(width / height, height / width) : 1;
  return Math.max(DEFAULT_MAX_SCALE, 2 * aspectRatio);
}
