import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { getTurnDegrees } from '@/lib/compass';

// Every sensor reading restarts the animation, so an ease-in would keep the layer from moving.
const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.quad) };

type Props = { degrees: number; children: ReactNode };

/** Fills its parent and takes the shortest rotation to `degrees`: from 359 to 1 it turns by 2. */
export function RotatingLayer({ degrees, children }: Props): ReactElement {
  const unwrappedDegrees = useRef(degrees);
  const rotation = useSharedValue(degrees);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  useEffect(() => {
    unwrappedDegrees.current += getTurnDegrees(unwrappedDegrees.current, degrees);
    rotation.set(withTiming(unwrappedDegrees.current, TIMING));
  }, [degrees, rotation]);

  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>{children}</Animated.View>;
}
