export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | undefined>;
  /** The values of `keys`, in the same order, read in one round trip. */
  getItems(keys: readonly string[]): Promise<(string | undefined)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
