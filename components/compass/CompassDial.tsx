import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useTheme } from '@/hooks/useTheme';

import { CompassRose } from './CompassRose';
import { RotatingLayer } from './RotatingLayer';

const MIN_DIAMETER = 150;
const MAX_WINDOW_WIDTH_FRACTION = 0.82;

type Props = {
  /** The direction at the top of the dial. Without it the dial has no letters. */
  headingDegrees?: number;
  children: ReactNode;
};

/** Takes the height that its siblings leave. Decorative: the text below gives the direction. */
export function CompassDial({ headingDegrees, children }: Props): ReactElement {
  const { tw } = useTheme();
  const maxDiameter = Math.round(useWindowDimensions().width * MAX_WINDOW_WIDTH_FRACTION);
  const [diameter, onLayout] = useMeasuredHeight(maxDiameter);
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[tw`grow items-center`, { minHeight: MIN_DIAMETER, maxHeight: maxDiameter }]}
    >
      <View
        style={[
          tw`absolute items-center justify-center overflow-hidden rounded-full border border-border bg-surface`,
          { width: diameter, height: diameter },
        ]}
      >
        <RotatingLayer degrees={-(headingDegrees ?? 0)}>
          <CompassRose hasLetters={headingDegrees !== undefined} />
        </RotatingLayer>
        {children}
      </View>
    </View>
  );
}
