import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** A scene is laid out on a square of this size, which is always fully visible. */
export const SCENE_SIZE = 340;

/** A backdrop extends this far past each side of the square, to fill a frame of any shape. */
const BACKDROP_MARGIN = 210;
const BACKDROP_SIZE = SCENE_SIZE + 2 * BACKDROP_MARGIN;

type Props = { width: number; height: number; children: ReactNode };

/** Scales a decorative scene to fit. */
export function SceneFrame({ width, height, children }: Props): ReactElement {
  const { tw } = useTheme();
  const scale = Math.min(width, height) / SCENE_SIZE;
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-card border border-border bg-surfaceInset`,
        { width, height, pointerEvents: 'none' },
      ]}
    >
      <View style={{ width: SCENE_SIZE, height: SCENE_SIZE, transform: [{ scale }] }}>
        {children}
      </View>
    </View>
  );
}

/** An SVG canvas in the scene's coordinates. */
export function SceneBackdrop({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg
      width={BACKDROP_SIZE}
      height={BACKDROP_SIZE}
      viewBox={[-BACKDROP_MARGIN, -BACKDROP_MARGIN, BACKDROP_SIZE, BACKDROP_SIZE].join(' ')}
      style={{ position: 'absolute', left: -BACKDROP_MARGIN, top: -BACKDROP_MARGIN }}
    >
      {children}
    </Svg>
  );
}
