import type { AppServices } from '@/services';
import { createPhotoService } from '@/services/native/photoService';

import { indexedDbFileStorage } from './indexedDbFileStorage';

const TOKEN_KEY = 'sessionToken';

/** Replaces the services whose native modules have no browser implementation. */
export function createBrowserAdapters(): Partial<AppServices> {
  return {
    fileStorage: indexedDbFileStorage,
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      removeToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    photos: createPhotoService({
      readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      removeFile: (uri) => URL.revokeObjectURL(uri),
    }),
    openDeviceSettings: async () => window.alert('Allow the camera in the site settings.'),
  };
}
