import { useState } from 'react';

import { useToast } from '@/components';
import { useErrorMessages } from '@/i18n';

import type { Draft } from '../data/Draft';
import { useUpdateThread } from '../data/threadHooks';
import type { Thread } from '../data/types';

export interface AttachedPlant {
  plantName: string | null;
  isRemoving: boolean;
  removePlant: () => void;
}

/** The plant that "it" refers to: the thread's, or `initialPlantName` before the thread exists. */
export function useAttachedPlant(
  thread: Thread | undefined,
  draft: Draft,
  initialPlantName: string | undefined,
): AttachedPlant {
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const update = useUpdateThread();
  const [newThreadPlantName, setNewThreadPlantName] = useState(initialPlantName ?? null);

  function removePlant(): void {
    if (thread) {
      const onError = (error: Error) => showToast(getErrorMessage(error));
      update.mutate({ id: thread.id, plantName: null }, { onError });
      return;
    }
    setNewThreadPlantName(null);
    // A failed attempt may have created its thread with the plant.
    draft.discardAttempt();
  }

  const plantName = thread ? thread.plantName : newThreadPlantName;
  return { plantName, isRemoving: update.isPending, removePlant };
}
