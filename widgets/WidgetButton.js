import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { colors, spacing } from '../theme';

function buildIconSvg(iconPath) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${iconPath}" fill="none" stroke="${colors.onPrimary}" stroke-width="2"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

export function WidgetButton({ action }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: action.url }}
      accessibilityLabel={action.description}
      style={styles.button}
    >
      <SvgWidget svg={buildIconSvg(action.iconPath)} style={styles.icon} />
      <TextWidget text={action.label} maxLines={1} truncate="END" style={styles.label} />
    </FlexWidget>
  );
}

const styles = {
  button: {
    // `flex` is a LinearLayout weight, so equal widths require width=0.
    flex: 1,
    width: 0,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: colors.primary,
  },
  icon: { width: 26, height: 26 },
  label: { fontSize: 13, fontWeight: '700', color: colors.onPrimary },
};
