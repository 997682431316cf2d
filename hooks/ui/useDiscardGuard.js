import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscardingChanges } from '../../services/dialogs';
import { useAction } from './useAction';

/**
 * While `hasChanges` is true, asks before the back button or the back swipe closes the screen, and
 * calls the optional `onDiscard` if the user agrees.
 *
 * Returns `leaveScreen(navigate)`, which skips the question, for use after a save. `navigate`
 * defaults to going back.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  const [confirmDiscard] = useAction(async (runtime, navigationAction) => {
    if (await confirmDiscardingChanges(runtime)) {
      await onDiscard?.();
      navigation.dispatch(navigationAction);
    }
  });

  usePreventRemove(hasChanges, ({ data }) =>
    isLeavingRef.current ? navigation.dispatch(data.action) : confirmDiscard(data.action),
  );

  return function leaveScreen(navigate = navigation.goBack) {
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigate();
    }
  };
}

/** Returns whether the navigation `action` comes from the back button or the back swipe. */
export function isBackAction(action) {
  return action.type === 'GO_BACK' || action.type === 'POP';
}
