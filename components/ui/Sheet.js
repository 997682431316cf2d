import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/ui/useAction';
import { isBackAction } from '../../hooks/ui/useDiscardGuard';
import { colors, sharedStyles, spacing } from '../../theme';
import { waitForTimer } from '../../utils/waitForTimer';
import { Button } from './Button';

const CLOSE_DURATION_MS = 300;

/**
 * A bottom sheet that is open while it is mounted. Done, the backdrop, a swipe down and the back
 * button all call `onClose`, unless the optional `confirmClose()` resolves to false.
 */
export function Sheet({ header, confirmClose = () => true, onClose, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [hasOpened, setHasOpened] = useState(false);

  const [closeSheet] = useAction(async () => {
    if (!(await confirmClose())) {
      sheetRef.current?.expand();
      return;
    }
    sheetRef.current?.forceClose({ duration: CLOSE_DURATION_MS });
    Keyboard.dismiss();
    // The library omits its own onClose when a layout change interrupts the animation.
    await waitForTimer(CLOSE_DURATION_MS);
    onClose();
  });

  usePreventRemove(true, ({ data: { action } }) =>
    isBackAction(action) ? closeSheet() : navigation.dispatch(action),
  );

  // While the sheet opens, the backdrop ignores the second tap of a double tap.
  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasOpened ? 'close' : 'none'}
        accessibilityLabel="Close sheet"
        accessibilityHint="Keeps what you added"
      />
    ),
    [hasOpened],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      // A drag inside the content must scroll the note or the photo strip.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      onChange={() => setHasOpened(true)}
      onAnimate={(fromIndex, toIndex) => toIndex === -1 && closeSheet()}
      onClose={closeSheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={sharedStyles.row}>
            <View style={sharedStyles.fill}>{header}</View>
            <Button title="Done" style={styles.doneButton} onPress={closeSheet} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** Lays `sheet`, a Sheet or a falsy value, over `children`, which then take no touch or focus. */
export function SheetHost({ sheet, children }) {
  const isCovered = Boolean(sheet);
  return (
    <View style={sharedStyles.fill}>
      <View aria-hidden={isCovered} style={[sharedStyles.fill, isCovered && styles.inert]}>
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  background: { backgroundColor: colors.background },
  handleIndicator: { backgroundColor: colors.textSecondary },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  doneButton: { paddingHorizontal: spacing.xl },
});
