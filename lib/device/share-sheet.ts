import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/lib/services/system';

import { deleteIfExists } from './file-storage';
import { SHARING_DIRECTORY_NAME } from './temporary-files';

/**
 * expo-sharing offers a file under its name on disk, so a copy is shared. On Android the receiving app reads
 * the copy after the sheet has closed, so it is kept until the next share.
 */
export function createDeviceShareSheet(): ShareSheet {
  return {
    async sharePdf(uri, fileName) {
      const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME);
      deleteIfExists(directory);
      directory.create();
      // The File constructor leaves `[`, `]` and `|` unencoded, and java.net.URI throws on them.
      const copy = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
      await new File(uri).copy(copy);
      await shareAsync(copy.uri, { mimeType: 'application/pdf' });
    },
  };
}
