import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { IconTile } from '../ui/IconTile';
import { PhotoImage } from './PhotoImage';

/** The thumbnail rendition of the first converted photo of `photos`, otherwise `icon`. */
export function RowThumbnail({ photos, icon }) {
  const photo = photos.find(({ status }) => status === 'ready');
  if (!photo) {
    return <IconTile icon={photos.length > 0 ? 'image-outline' : icon} />;
  }
  return <PhotoImage photo={photo} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.border,
  },
});
