import { FlexWidget } from 'react-native-android-widget';
import { colors, spacing } from '../theme';
import { widgetActions } from './widgetActions.json';
import { WidgetButton } from './WidgetButton';

/** The Android widget. It is rendered to native views outside React, so it cannot use hooks. */
export function CaptureWidget() {
  return (
    <FlexWidget style={styles.row}>
      {widgetActions.map((action) => (
        <WidgetButton key={action.url} action={action} />
      ))}
    </FlexWidget>
  );
}

const styles = {
  row: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
};
