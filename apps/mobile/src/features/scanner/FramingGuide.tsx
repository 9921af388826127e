import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

const CORNER_SIZE = 36;
const CORNER_WIDTH = 3;

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks that show where the plant belongs. */
export function FramingGuide(): ReactElement {
  return (
    <View style={styles.area}>
      <View style={styles.guide}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: spacing.xs },
  guide: { flex: 1, maxHeight: 320, marginHorizontal: spacing.section },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.panel,
    borderColor: colors.onBackdrop,
  },
});
