import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { Display } from '@/lib/services/system';

/** Android's threshold for a large screen. Every iPad is above it, and every iPhone below. */
const MIN_TABLET_SIDE = 600;

/** Locks a phone to portrait from the moment of the call. */
export function createDeviceDisplay(): Display {
  const landscapeHolders = new Set<symbol>();
  let currentLock: OrientationLock | undefined;

  function updateLock(): void {
    const { width, height } = Dimensions.get('screen');
    const canRotate = landscapeHolders.size > 0 || Math.min(width, height) >= MIN_TABLET_SIDE;
    const lock = canRotate ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
    if (lock === currentLock) return;
    currentLock = lock;
    lockAsync(lock).catch(() => {
      // Android rejects while it has no activity. The next change of dimensions tries again.
      currentLock = undefined;
    });
  }

  updateLock();
  // A foldable phone becomes a tablet when it opens.
  Dimensions.addEventListener('change', updateLock);

  return {
    keepAwake() {
      const tag = randomUUID();
      void ignoreFailure(activateKeepAwakeAsync(tag));
      return () => void ignoreFailure(deactivateKeepAwake(tag));
    },
    allowLandscape() {
      const holder = Symbol();
      landscapeHolders.add(holder);
      updateLock();
      return () => {
        landscapeHolders.delete(holder);
        // Deferred, so that going from one landscape screen to another does not rotate through portrait.
        setTimeout(updateLock, 0);
      };
    },
  };
}
