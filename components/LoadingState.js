import { ActivityIndicator } from 'react-native';
import { colors, sharedStyles } from '../theme';

export function LoadingState() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accent}
      style={sharedStyles.fill}
    />
  );
}
