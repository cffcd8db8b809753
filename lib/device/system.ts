import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { isAvailableAsync, requestReview } from 'expo-store-review';

import appConfig from '@/app.json';
import type { AppInfo, Network, StoreReview } from '@/lib/services/system';

export function getDeviceAppInfo(): AppInfo {
  return { version: appConfig.expo.version, regionCode: getLocales()[0].regionCode ?? undefined };
}

export function createDeviceNetwork(): Network {
  return {
    // An unknown state counts as connected, so that the caller still tries.
    isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  };
}

export function createDeviceStoreReview(): StoreReview {
  return {
    async requestReview() {
      if (await isAvailableAsync()) await requestReview();
    },
  };
}
