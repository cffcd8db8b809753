import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while a navigation waits for `confirmLeave` or `cancelLeave`. */
  isAsking: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets later navigations through. Call it after a save, before navigating. */
  allowLeave: () => void;
}

/** Holds every way of leaving the screen (button, swipe, Android's back) while `hasUnsavedWork`. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  // A screen's own `dispatch` adds its route as `source`, and the root stack then ignores a replace.
  const navigation = useNavigationContainerRef();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  const isAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isAllowedRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== undefined,
    confirmLeave: () => {
      isAllowedRef.current = true;
      setHeldAction(undefined);
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancelLeave: () => setHeldAction(undefined),
    allowLeave: () => {
      isAllowedRef.current = true;
    },
  };
}
