import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sharedStyles, spacing } from '../../theme';
import { Notice } from './Notice';
import { RefetchErrorNotice } from './RefetchErrorNotice';

/**
 * A screen's root. It keeps `children` and the fixed `footer` above the keyboard and the home bar.
 * The optional `errorMessage`, as from useAutoSave, stays at the top.
 */
export function Screen({ footer, errorMessage, children }) {
  const headerHeight = useContext(HeaderHeightContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View style={[sharedStyles.screen, Boolean(footer) && styles.footerInset, { paddingBottom }]}>
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={sharedStyles.screen}
      >
        <RefetchErrorNotice />
        {Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />}
        <View style={sharedStyles.fill}>{children}</View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  footerInset: { backgroundColor: colors.surface },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    backgroundColor: colors.surface,
  },
});
