import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/theme';

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
  texts: { flex: 1, gap: spacing.xxs },
  badge: { paddingTop: spacing.xxs },
});
