import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` instead of navigating. */
export function useAndroidBackButton(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
