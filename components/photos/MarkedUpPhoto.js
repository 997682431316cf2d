import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildOverlay } from '../../models/photos/markup';
import { colors, typography } from '../../theme';
import { PhotoImage } from './PhotoImage';

// Android crashes when it draws a bitmap of over 100 MB.
const MAX_UNSCALED_PIXEL_COUNT = 25_000_000;

/**
 * The original of `photo` under its markup, in a view of the photo's proportions. `fit` is 'contain' or
 * 'cover', relative to the size `bounds`. Other props go to that view.
 */
export function MarkedUpPhoto({ photo, bounds, fit = 'contain', isZoomed = false, ...viewProps }) {
  // A pending photo has no stored size.
  const [loadedSize, setLoadedSize] = useState(bounds);
  const [failedStatus, setFailedStatus] = useState(null);

  const { width, height } = photo.status === 'ready' ? photo : loadedSize;
  const chooseScale = fit === 'cover' ? Math.max : Math.min;
  const scale = chooseScale(bounds.width / width, bounds.height / height);
  const size = { width: width * scale, height: height * scale };
  const canSkipDownscaling = photo.status === 'ready' && width * height <= MAX_UNSCALED_PIXEL_COUNT;

  return (
    <View style={[styles.frame, size]} {...viewProps}>
      <PhotoImage
        photo={photo}
        rendition="full"
        contentFit="contain"
        // At full resolution, a photo occupies 48 MB.
        allowDownscaling={!(isZoomed && canSkipDownscaling)}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setLoadedSize(source)}
        onError={() => setFailedStatus(photo.status)}
      />
      {failedStatus === photo.status && (
        <Text style={[typography.body, styles.error]}>This photo can’t be shown</Text>
      )}
      <Svg {...size} style={StyleSheet.absoluteFill}>
        {buildOverlay({ markup: photo.markup, ...size }).paths.map((path, index) => (
          <Path
            key={index}
            d={path.svgPath}
            fill={path.isFilled ? path.color : 'none'}
            stroke={path.color}
            strokeWidth={path.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, the location of a touch is relative to the frame and not to a child.
  frame: { justifyContent: 'center', pointerEvents: 'box-only' },
  error: { color: colors.surface, textAlign: 'center' },
});
