import { createFakeSettings, type FakeSettings } from '@/dev/fake-settings';

const SETTINGS_KEY = 'preview-settings';

export function readStoredSettings(): FakeSettings {
  return createFakeSettings(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'));
}

/** Changes `settings` in place, because the fakes hold that object, and keeps the change across a reload. */
export function updateStoredSettings(settings: FakeSettings, changes: Partial<FakeSettings>): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(Object.assign(settings, changes)));
}
