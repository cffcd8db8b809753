import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

import { assertValueFitsRow } from '@/dev/key-value-storage.fake';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

/** Values in IndexedDB, which outlives a reload and, unlike localStorage, holds more than 5 MB. */
export function createBrowserKeyValueStorage(): KeyValueStorage {
  const store = createStore('demarc-preview', 'key-value-storage');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: (key) => get<string>(key, store),
    getItems: (itemKeys) => getMany<string>([...itemKeys], store),
    async setItem(key, value) {
      assertValueFitsRow(key, value);
      await set(key, value, store);
    },
    removeItem: (key) => del(key, store),
  };
}
