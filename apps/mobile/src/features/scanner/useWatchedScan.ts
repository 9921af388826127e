import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { playHaptic } from '@/components';
import {
  type QueuedScanStatus,
  useCompletedScanId,
  useQueueActions,
  useQueuedScans,
} from '@/scans';

interface WatchedScan {
  itemId: string | null;
  status: QueuedScanStatus;
  watchItem(itemId: string): void;
  stopWatching(): void;
}

/**
 * Follows the photo that the user is waiting for, and opens its result or Plans. Leaving the
 * screen ends the wait, so a late response never navigates.
 */
export function useWatchedScan(): WatchedScan {
  const navigation = useNavigation();
  const { sendQueue } = useQueueActions();
  const [itemId, setItemId] = useState<string | null>(null);
  const status = useQueuedScans().find((item) => item.id === itemId)?.status ?? 'sending';
  const scanId = useCompletedScanId(itemId);

  useFocusEffect(useCallback(() => () => setItemId(null), []));

  useEffect(() => {
    if (!scanId) return;
    playHaptic('success');
    navigation.navigate('PlantResult', { scanId });
  }, [navigation, scanId]);

  useEffect(() => {
    if (status === 'quota') navigation.navigate('Plans', { reachedLimit: 'scans' });
  }, [navigation, status]);

  function watchItem(newItemId: string): void {
    if (!onlineManager.isOnline()) return;
    void sendQueue();
    if (navigation.isFocused()) setItemId(newItemId);
  }

  return { itemId, status, watchItem, stopWatching: () => setItemId(null) };
}
