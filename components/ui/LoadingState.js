import { ActivityIndicator } from 'react-native';
import { colors, sharedStyles } from '../../theme';

export function LoadingState() {
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      size="large"
      color={colors.accent}
      style={sharedStyles.fill}
    />
  );
}
