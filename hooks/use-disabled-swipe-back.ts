import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Turns off iOS's edge swipe while the screen is focused, so that a stroke from the edge does not go back. */
export function useDisabledSwipeBack(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // A job's screens are a stack inside the root stack, and each stack has its own recogniser.
      function setGestureEnabled(gestureEnabled: boolean): void {
        navigation.setOptions({ gestureEnabled });
        navigation.getParent()?.setOptions({ gestureEnabled });
      }
      setGestureEnabled(false);
      return () => setGestureEnabled(true);
    }, [navigation]),
  );
}
