import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/ui/useAction';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { Button } from './Button';

const CLOSE_DURATION_MS = 300;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * A bottom sheet that is open while it is mounted. Done, the backdrop, a swipe down and the back
 * button all call `onClose`, unless `confirmClose()` resolves to false.
 */
export function Sheet({ title, subtitle, confirmClose, onClose, children }) {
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
    await new Promise((resolve) => setTimeout(resolve, CLOSE_DURATION_MS));
    onClose();
  });

  usePreventRemove(true, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? closeSheet() : navigation.dispatch(action),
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
            <View style={sharedStyles.fill}>
              <Text role="heading" style={typography.heading}>
                {title}
              </Text>
              <Text style={typography.caption}>{subtitle}</Text>
            </View>
            <Button title="Done" style={styles.doneButton} onPress={closeSheet} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.background },
  handleIndicator: { backgroundColor: colors.textSecondary },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  doneButton: { paddingHorizontal: spacing.xl },
});
