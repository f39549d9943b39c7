import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveConfirmation {
  /** True while a navigation away waits for the user's answer. */
  isAsking: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets the next navigation through. Call it after a save, before the screen closes itself. */
  allowLeave(): void;
}

/** Holds back every way of leaving the screen while it has unsaved changes. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isAsking: pendingAction !== null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave() {
      isLeaveAllowed.current = true;
    },
  };
}
