import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { buildTimeline } from '@/lib/transit/stops';
import type { RouteOption, TransitStop } from '@/types/route';

import { RideDetails } from './RideDetails';
import { TimelineRow } from './TimelineRow';
import { WalkDetails } from './WalkDetails';

type Props = {
  option: RouteOption;
  destinationName: string;
  showsRealtime: boolean;
  nowMs: number;
  onStopPress: (stop: TransitStop) => void;
};

export function Timeline({
  option,
  destinationName,
  showsRealtime,
  nowMs,
  onStopPress,
}: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="group" aria-label="Itinerary" style={tw`border-t border-border py-1`}>
      {buildTimeline(option, destinationName).map((node, index) => (
        <TimelineRow
          key={`${index} ${node.stopId}`}
          node={node}
          nowMs={nowMs}
          onStopPress={onStopPress}
        >
          {node.leg?.mode === 'walk' && <WalkDetails leg={node.leg} />}
          {node.leg !== null && node.leg.mode !== 'walk' && (
            <RideDetails leg={node.leg} showsRealtime={showsRealtime} onStopPress={onStopPress} />
          )}
        </TimelineRow>
      ))}
    </View>
  );
}
