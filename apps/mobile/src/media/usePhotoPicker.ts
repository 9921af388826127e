import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod/v3';

import { useServices } from '@/services';
import { useAccount } from '@/session';

const PURPOSE_KEY = 'photoPickerPurpose';
const PURPOSE_FORMAT = { version: 1, schema: z.string() };

/**
 * Returns the function that opens the gallery and resolves to a temporary URI, or null on cancel.
 * Android can destroy the app while the gallery is open. The selection then goes to `onRecovered`
 * after the restart, and only to the caller with the same `purpose`.
 */
export function usePhotoPicker(
  purpose: string,
  onRecovered: (uri: string) => void,
): () => Promise<string | null> {
  const { photos } = useServices();
  const { storage } = useAccount();
  const notifyRecovered = useEffectEvent(onRecovered);

  useEffect(() => {
    async function recoverPhoto(): Promise<void> {
      if ((await storage.readValue(PURPOSE_KEY, PURPOSE_FORMAT)) !== purpose) return;
      await storage.removeValue(PURPOSE_KEY);
      const uri = await photos.recoverPickedPhoto();
      if (uri) notifyRecovered(uri);
    }
    void recoverPhoto();
  }, [photos, purpose, storage]);

  return async () => {
    await storage.writeValue(PURPOSE_KEY, PURPOSE_FORMAT, purpose);
    try {
      return await photos.pickPhoto();
    } finally {
      await storage.removeValue(PURPOSE_KEY);
    }
  };
}
