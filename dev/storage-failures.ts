import type { FileStorage } from '@/lib/services/file-storage';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

import type { FakeSettings } from './fake-settings';

const FREE_BYTES = { plenty: 20e9, low: 60e6, none: 0 };

function failWhenFull<Arguments extends unknown[], Result>(
  write: (...writeArguments: Arguments) => Promise<Result>,
  settings: FakeSettings,
): (...writeArguments: Arguments) => Promise<Result> {
  return async (...writeArguments) => {
    if (settings.storageWrites === 'fail') throw new Error('ENOSPC: storageWrites is set to fail');
    return write(...writeArguments);
  };
}

/** Applies the `storageWrites` setting to any key-value storage. */
export function addKeyValueFailures<Storage extends KeyValueStorage>(
  storage: Storage,
  settings: FakeSettings,
): Storage {
  return { ...storage, setItem: failWhenFull(storage.setItem, settings) };
}

/** Applies the `storageWrites` and `freeSpace` settings to any file storage. */
export function addFileFailures<Storage extends FileStorage>(
  storage: Storage,
  settings: FakeSettings,
): Storage {
  return {
    ...storage,
    writeFile: failWhenFull(storage.writeFile, settings),
    openWriter: failWhenFull(storage.openWriter, settings),
    copyFile: failWhenFull(storage.copyFile, settings),
    moveFile: failWhenFull(storage.moveFile, settings),
    getFreeBytes: async () => FREE_BYTES[settings.freeSpace],
  };
}
