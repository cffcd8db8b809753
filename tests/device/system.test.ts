import { getNetworkStateAsync } from 'expo-network';
import { isAvailableAsync, requestReview } from 'expo-store-review';

import { createDeviceNetwork, createDeviceStoreReview, getDeviceAppInfo } from '@/lib/device/system';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: null }] }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('a locale without a region gives no regionCode', () => {
  expect(getDeviceAppInfo().regionCode).toBeUndefined();
});

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('a network state of %s makes isConnected %s', async (isConnected, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });

  expect(await createDeviceNetwork().isConnected()).toBe(expected);
});

test.each([
  [true, 1],
  [false, 0],
])('an availability of %s requests a review %s times', async (isAvailable, expectedCount) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(isAvailable);

  await createDeviceStoreReview().requestReview();

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
