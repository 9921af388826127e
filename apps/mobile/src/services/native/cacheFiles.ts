import { File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from './photoService';

export const cacheFiles: TemporaryFiles = {
  readBytes: (uri) => new File(uri).bytes(),

  removeFile(uri) {
    // A URI outside the cache directory is the user's original, not the picker's copy.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
