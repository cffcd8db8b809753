import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** How many callers disable the swipe, by each screen's navigation object. */
const callerCounts = new WeakMap<object, number>();

/** Turns off iOS's edge swipe while `isDisabled` and the screen is focused, so that a drag cannot go back. */
export function useDisabledSwipeBack(isDisabled = true): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isDisabled) return;
      function changeCallerCount(change: 1 | -1): void {
        const callerCount = (callerCounts.get(navigation) ?? 0) + change;
        callerCounts.set(navigation, callerCount);
        // A job's screens are a stack inside the root stack, and each stack has its own recogniser.
        navigation.setOptions({ gestureEnabled: callerCount === 0 });
        navigation.getParent()?.setOptions({ gestureEnabled: callerCount === 0 });
      }
      changeCallerCount(1);
      return () => changeCallerCount(-1);
    }, [isDisabled, navigation]),
  );
}
