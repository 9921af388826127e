import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/theme';

const CORNER_SIZE = 36;
const CORNER_WIDTH = 3;

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Marks the four corners of its parent, to show where the plant belongs. */
export function FramingGuide({ color }: { color: ColorName }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      {CORNERS.map((position, index) => (
        <View key={index} style={[styles.corner, position, { borderColor: colors[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.panel,
  },
});
