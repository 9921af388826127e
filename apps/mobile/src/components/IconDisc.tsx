import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'brand', size = 36 }: IconDiscProps): ReactElement {
  const { fill, foreground } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
