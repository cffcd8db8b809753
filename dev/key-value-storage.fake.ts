import type { KeyValueStorage } from '@/lib/services/key-value-storage';

/** The size of Android's cursor window, which a row has to fit to be read. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function assertValueFitsRow(key: string, value: string): void {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`the value of key ${key} has ${byteCount} bytes, over ${MAX_VALUE_BYTES}`);
  }
}

export function createFakeKeyValueStorage(values = new Map<string, string>()): FakeKeyValueStorage {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key),
    getItems: async (keys) => keys.map((key) => values.get(key)),
    async setItem(key, value) {
      assertValueFitsRow(key, value);
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
