import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const PULSE: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

type Props = { width: DimensionValue; height: number };

export function Skeleton({ width, height }: Props): ReactElement {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[tw`rounded-control bg-border/60`, { width, height }, !isMotionReduced && PULSE]}
    />
  );
}
