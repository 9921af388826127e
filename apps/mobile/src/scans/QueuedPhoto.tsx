import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAccount } from '@/session';
import { colors } from '@/theme';

import { getQueuedPhotoName } from './ScanQueue';

interface QueuedPhotoProps {
  itemId: string;
  style: StyleProp<ViewStyle>;
}

export function QueuedPhoto({ itemId, style }: QueuedPhotoProps): ReactElement {
  const { storage } = useAccount();
  const { data: uri } = useQuery({
    queryKey: ['queuedPhoto', itemId],
    queryFn: () => storage.files.getUri(getQueuedPhotoName(itemId)),
    staleTime: Infinity,
  });
  return (
    <View style={[styles.frame, style]}>
      {uri ? <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.brandTint },
});
