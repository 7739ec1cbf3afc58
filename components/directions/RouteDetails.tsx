import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Directions } from '@/hooks/directions/useDirections';
import { useTheme } from '@/hooks/useTheme';
import { selectAgencyNames } from '@/lib/transit/itinerary';
import type { Point } from '@/types/geo';
import type { TransitStop } from '@/types/route';

import { Timeline } from '../transit/Timeline';
import { AppText } from '../ui/AppText';
import { RouteOptionPicker } from './RouteOptionPicker';
import { SkeletonRows } from './SkeletonRows';
import { StepList } from './StepList';

type Props = {
  directions: Directions;
  onManeuverPress: (point: Point) => void;
  onStopPress: (stop: TransitStop) => void;
};

export function RouteDetails({
  directions,
  onManeuverPress,
  onStopPress,
}: Props): ReactElement | null {
  const { destination, mode, selection, failure, isStale, nowMs } = directions;
  const { tw } = useTheme();
  if (!selection) {
    return failure ? null : (
      <View style={tw`px-4`}>
        <SkeletonRows />
      </View>
    );
  }

  const { selected } = selection;
  const agencyNames = selectAgencyNames(selected);
  return (
    <>
      <RouteOptionPicker directions={directions} selection={selection} />
      <View style={tw`px-4`}>
        {mode === 'transit' ? (
          <Timeline
            option={selected}
            destinationName={destination.name}
            // A started itinerary is not refreshed.
            showsRealtime={!isStale && !directions.trip}
            nowMs={nowMs}
            onStopPress={onStopPress}
          />
        ) : (
          <StepList option={selected} isStale={isStale} onManeuverPress={onManeuverPress} />
        )}
        <AppText variant="caption" color="textSecondary" style={tw`border-t border-border py-3`}>
          {agencyNames.length > 0 && `Timetable: ${agencyNames.join(', ')}. `}
          Route data © OpenStreetMap contributors.
        </AppText>
      </View>
    </>
  );
}
