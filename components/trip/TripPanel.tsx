import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { FollowedRoute } from '@/hooks/directions/useFollowedRoute';
import { useCoarsePosition } from '@/hooks/location/useLocation';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { formatAsOf } from '@/lib/format/date';
import { getDurationQuantities } from '@/lib/format/duration';
import { formatArrivalTime } from '@/lib/routes/summary';
import { formatTrafficDelay } from '@/lib/routes/traffic';
import { SECOND_MS } from '@/lib/time';
import { getTripProgress } from '@/lib/trip/progress';
import type { Trip } from '@/types/trip';

import { StatusLabel } from '../directions/StatusLabel';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Readout } from '../ui/Readout';
import { StopTripButton } from './StopTripButton';
import { TripGuidance } from './TripGuidance';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;
const POSITION_THRESHOLD_METERS = 5;

type Props = {
  trip: Trip;
  followedRoute: Pick<FollowedRoute, 'route' | 'selection' | 'isStale'>;
  action: { icon: IconName; label: string; onPress: () => void };
};

export function TripPanel({ trip, followedRoute, action }: Props): ReactElement {
  const { option } = trip;
  const { route, selection, isStale } = followedRoute;
  const { tw } = useTheme();
  const position = useCoarsePosition(POSITION_THRESHOLD_METERS);
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const progress = useMemo(
    () => option && getTripProgress(option, position, nowMs),
    [nowMs, option, position],
  );

  const trafficDelay = option && !isStale ? formatTrafficDelay(option) : null;

  return (
    <View style={tw`gap-3`}>
      <TripGuidance trip={trip} progress={progress} position={position} nowMs={nowMs} />
      <View style={tw`flex-row items-center gap-2 border-t border-border pt-3`}>
        {option && progress && selection && !selection.isClosed ? (
          <View accessible style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-2`}>
            <Readout
              size="small"
              quantities={getDurationQuantities(progress.remainingSeconds)}
              color={isStale ? 'textSecondary' : 'text'}
            />
            <AppText variant="secondary" color="textSecondary">
              {isStale && route
                ? formatAsOf(route.fetchedAtMs, nowMs)
                : `arrive ${formatArrivalTime(option, nowMs, progress.remainingSeconds)}`}
            </AppText>
            {trafficDelay ? <StatusLabel text={trafficDelay} color="error" /> : null}
          </View>
        ) : (
          <AppText variant="secondary" color="textSecondary" style={tw`flex-1`}>
            {selection?.isClosed ? 'Route closed' : 'No arrival time'}
          </AppText>
        )}
        <IconButton variant="outlined" {...action} />
        <StopTripButton />
      </View>
    </View>
  );
}
