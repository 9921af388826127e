import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonList } from '@/components';
import { radii, spacing } from '@/theme';

export function PlantPageSkeleton(): ReactElement {
  return (
    <View style={styles.page}>
      <Skeleton height={240} radius={radii.card} />
      <Skeleton width="55%" height={28} />
      <Skeleton width="70%" />
      <SkeletonList rowCount={1} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.lg } });
