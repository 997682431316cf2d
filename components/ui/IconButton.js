import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, color, ...touchableProps }) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
