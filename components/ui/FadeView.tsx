import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

// Reanimated skips layout animations when the system reduces motion.
const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);

export function FadeView(props: ViewProps): ReactElement {
  return <Animated.View entering={FADE_IN} {...props} />;
}
