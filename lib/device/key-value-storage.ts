import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export function createDeviceKeyValueStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
    async getItems(keys) {
      if (keys.length === 0) return [];
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? undefined);
    },
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
