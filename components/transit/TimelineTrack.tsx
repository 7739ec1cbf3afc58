import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { getLineColors } from '@/lib/transit/lineColors';
import type { TransitLeg } from '@/types/route';

/** A node's circle, and the line to the next row's circle: solid for a ride, dotted for a walk. */
export function TimelineTrack({ leg }: { leg: TransitLeg | null }): ReactElement {
  const { colors, tw } = useTheme();
  return (
    <View aria-hidden style={tw`w-4 items-center`}>
      {leg ? (
        <View style={tw`absolute -bottom-4 top-7 w-1.5`}>
          {leg.mode === 'walk' ? (
            <Svg width={6} height="100%">
              <Line
                x1={3}
                x2={3}
                y1={9}
                y2="100%"
                stroke={colors.textSecondary}
                strokeOpacity={0.5}
                strokeWidth={5}
                strokeLinecap="round"
                strokeDasharray="0.1 10"
              />
            </Svg>
          ) : (
            <View style={[tw`flex-1`, { backgroundColor: getLineColors(leg, colors).fill }]} />
          )}
        </View>
      ) : null}
      <View style={tw`mt-3.5 h-4 w-4 rounded-full border-[3px] border-text bg-surface`} />
    </View>
  );
}
