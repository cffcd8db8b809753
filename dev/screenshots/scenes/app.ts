import type { Scene } from '@/dev/screenshots/scene';
import { createStubbedLaunch } from '@/dev/screenshots/scene-steps';

export const scenes: Scene[] = [
  { name: 'unknown-route', path: '/unknown' },
  {
    name: 'storage-failure',
    prepare: createStubbedLaunch(() => {
      window.previewBridge.services.keyValueStorage.getAllKeys = () => Promise.reject(new Error('stubbed'));
    }, 'Your jobs couldn’t be opened'),
  },
  {
    name: 'crash',
    path: '/settings',
    expectedConsoleError: 'stubbed render failure',
    prepare: createStubbedLaunch(() => {
      Object.defineProperty(window.previewBridge.services.appInfo, 'version', {
        get() {
          throw new Error('stubbed render failure');
        },
      });
    }, 'Something went wrong'),
  },
];
