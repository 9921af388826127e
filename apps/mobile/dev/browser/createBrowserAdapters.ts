import type { AppServices } from '@/services';
import { createPhotoService } from '@/services/native/photoService';

import { indexedDbFileStorage } from './indexedDbFileStorage';

/** Replaces the services whose native modules have no browser implementation. */
export function createBrowserAdapters(): Partial<AppServices> {
  return {
    fileStorage: indexedDbFileStorage,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    photos: createPhotoService({
      readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      removeFile: (uri) => URL.revokeObjectURL(uri),
    }),
    openDeviceSettings: async () => window.alert('Allow the camera in the site settings.'),
  };
}
