import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {useStackNavigation} from '@/hooks/useStackNavigation';

/** While `hasChanges`, defers every way of leaving the screen until `confirmExit`. */
export function useExitGuard(hasChanges: boolean) {
  const navigation = useStackNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (isExitAllowed.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setPendingAction(action);
    }
  });

  function confirmExit() {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return {
    isConfirming: pendingAction !== null,
    confirmExit,
    cancelExit: () => setPendingAction(null),
    /** Takes effect at once, so a navigation call can follow in the same handler. */
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
