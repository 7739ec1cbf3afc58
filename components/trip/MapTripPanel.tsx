import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { useFollowedRoute } from '@/hooks/directions/useFollowedRoute';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { Destination } from '@/types/destination';
import type { TravelMode } from '@/types/travel';
import type { Trip } from '@/types/trip';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ArrivalCard } from './ArrivalCard';
import { StopTripButton } from './StopTripButton';
import { TripPanel } from './TripPanel';

type Props = {
  onOpen: (destination: Destination, mode: TravelMode) => void;
  onSaveParking: () => void;
};

function TripCard({ trip, onOpen }: Pick<Props, 'onOpen'> & { trip: Trip }): ReactElement {
  const { destination, mode } = trip;
  const { tw } = useTheme();
  const query = useMemo(() => ({ destination, mode }), [destination, mode]);
  const followedRoute = useFollowedRoute(query);
  // With large text the whole panel would leave none of the map visible.
  const isCompact = useHasLargeText();

  if (isCompact) {
    return (
      <Card isFloating style={tw`flex-row items-center gap-2 p-2`}>
        <Touchable
          aria-label={`Show directions to ${destination.name}`}
          onPress={() => onOpen(destination, mode)}
          style={tw`flex-1 flex-row items-center pl-1`}
        >
          <AppText variant="control" numberOfLines={2} style={tw`flex-1`}>
            To {destination.name}
          </AppText>
          <Icon name="chevron-right" color="textSecondary" />
        </Touchable>
        <StopTripButton />
      </Card>
    );
  }

  return (
    <Card isFloating style={tw`p-3`}>
      <TripPanel
        trip={trip}
        followedRoute={followedRoute}
        action={{
          icon: 'directions',
          label: 'Show directions',
          onPress: () => onOpen(destination, mode),
        }}
      />
    </Card>
  );
}

/** The active trip or the recent arrival, if there is one. */
export function MapTripPanel({ onOpen, onSaveParking }: Props): ReactElement {
  const trip = useStore(useStores().trip, (state) => state.trip);
  return trip ? (
    <TripCard trip={trip} onOpen={onOpen} />
  ) : (
    <ArrivalCard onSaveParking={onSaveParking} />
  );
}
