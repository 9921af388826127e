import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
  hasThumbnail?: boolean;
}

export function SkeletonList({
  rowCount = 4,
  hasThumbnail = false,
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} isCompact style={styles.row}>
          {hasThumbnail && <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />}
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="90%" height={12} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
});
