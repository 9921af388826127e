import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type DimensionValue } from 'react-native';

import { colors, radii } from '@/theme';

import { useReducedMotion } from './useReducedMotion';

const FADE_DURATION_MS = 700;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.thumbnail,
}: SkeletonProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const createFade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: FADE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([createFade(0.45), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.brandTint }}
    />
  );
}
