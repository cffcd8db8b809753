import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { createDeviceDisplay } from '@/lib/device/display';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => {}),
  OrientationLock: { DEFAULT: 'free', PORTRAIT_UP: 'portrait' },
}));

const addDimensionsListener = jest.spyOn(Dimensions, 'addEventListener').mockImplementation();

function setScreenSize(width: number, height: number): void {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 2, fontScale: 1 });
  addDimensionsListener.mock.lastCall?.[1](undefined as never);
}

function listLocks(): unknown[] {
  jest.runAllTimers();
  return jest.mocked(lockAsync).mock.calls.flat();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setScreenSize(390, 844);
});

test('a phone is locked to portrait, except while landscape is allowed', () => {
  const releaseLandscape = createDeviceDisplay().allowLandscape();
  releaseLandscape();

  expect(listLocks()).toEqual(['portrait', 'free', 'portrait']);
});

test('a phone does not pass through portrait between two landscape screens', () => {
  const display = createDeviceDisplay();
  const releaseLandscape = display.allowLandscape();

  releaseLandscape();
  display.allowLandscape();

  expect(listLocks()).toEqual(['portrait', 'free']);
});

test('a tablet is never locked', () => {
  setScreenSize(744, 1133);

  const releaseLandscape = createDeviceDisplay().allowLandscape();
  releaseLandscape();

  expect(listLocks()).toEqual(['free']);
});

test('a foldable phone rotates freely once it opens', () => {
  createDeviceDisplay();

  setScreenSize(840, 700);

  expect(listLocks()).toEqual(['portrait', 'free']);
});

test('a lock that Android rejected is tried again when the phone rotates', async () => {
  jest.mocked(lockAsync).mockRejectedValueOnce(new Error('no activity'));
  createDeviceDisplay();
  await Promise.resolve();

  setScreenSize(844, 390);

  expect(listLocks()).toEqual(['portrait', 'portrait']);
});

test('releasing one keepAwake leaves another in force', () => {
  const display = createDeviceDisplay();
  const releaseFirst = display.keepAwake();
  display.keepAwake();

  releaseFirst();

  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});
