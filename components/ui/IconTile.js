import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { Icon } from './Icon';

/** The icon at the left of a row that has no thumbnail. */
export function IconTile({ icon }) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.borderRadius,
    backgroundColor: colors.primaryTint,
  },
});
