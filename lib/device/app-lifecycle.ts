import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/services/system';

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      let isInBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', (status) => {
        // iOS passes through `inactive` for a system prompt, and then returns to `active`.
        if (status === 'background' && !isInBackground) {
          isInBackground = true;
          listener('background');
        } else if (status === 'active' && isInBackground) {
          isInBackground = false;
          listener('foreground');
        }
      });
      return () => subscription.remove();
    },
  };
}
