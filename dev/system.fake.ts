import type { Permissions } from '@/lib/services/permissions';
import type {
  AppLifecycle,
  Clock,
  Display,
  IdGenerator,
  ShareSheet,
  StoreReview,
} from '@/lib/services/system';
import { createTimestamp } from '@/lib/time/timestamp';

import type { FakeSettings } from './fake-settings';

export interface FakeClock extends Clock {
  /** The time to report. The real time while it is undefined. */
  fixedTimestamp: string | undefined;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    fixedTimestamp: undefined,
    getTimestamp: () => clock.fixedTimestamp ?? createTimestamp(new Date()),
  };
  return clock;
}

export function createFakeIdGenerator(): IdGenerator {
  return { createId: () => crypto.randomUUID() };
}

export interface FakeAppLifecycle extends AppLifecycle {
  emitState(state: 'foreground' | 'background'): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: 'foreground' | 'background') => void>();
  return {
    emitState: (state) => [...listeners].forEach((listener) => listener(state)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export interface FakeDisplay extends Display {
  /** How many callers hold each request now. */
  holdCounts: { keepAwake: number; allowLandscape: number };
}

export function createFakeDisplay(): FakeDisplay {
  const holdCounts = { keepAwake: 0, allowLandscape: 0 };

  function acquireHold(request: keyof typeof holdCounts): () => void {
    holdCounts[request] += 1;
    return () => {
      holdCounts[request] -= 1;
    };
  }

  return {
    holdCounts,
    keepAwake: () => acquireHold('keepAwake'),
    allowLandscape: () => acquireHold('allowLandscape'),
  };
}

export interface FakePermissions extends Permissions {
  openSettingsCount: number;
}

export function createFakePermissions(settings: FakeSettings): FakePermissions {
  const permissions: FakePermissions = {
    openSettingsCount: 0,
    isGranted: async (name) => settings[name] === 'granted',
    requestPermission: async (name) => settings[name] === 'granted',
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: { uri: string; fileName: string }[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return { sharedFiles, sharePdf: async (uri, fileName) => void sharedFiles.push({ uri, fileName }) };
}

export interface FakeStoreReview extends StoreReview {
  requestCount: number;
}

export function createFakeStoreReview(): FakeStoreReview {
  const storeReview: FakeStoreReview = {
    requestCount: 0,
    async requestReview() {
      storeReview.requestCount += 1;
    },
  };
  return storeReview;
}
