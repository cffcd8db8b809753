import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/services-context';

/** Lets a phone rotate to landscape while the screen is focused. */
export function useLandscape(): void {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.allowLandscape(), [display]));
}
