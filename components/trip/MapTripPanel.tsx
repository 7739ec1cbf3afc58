import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { useFollowedRoute } from '@/hooks/directions/useFollowedRoute';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { Trip } from '@/types/trip';

import { Card } from '../ui/Card';
import { ArrivalCard } from './ArrivalCard';
import { TripPanel } from './TripPanel';

type Props = {
  onOpen: (target: Pick<Trip, 'destination' | 'mode'>) => void;
  onSaveParking: () => void;
};

function TripCard({ trip, onOpen }: Pick<Props, 'onOpen'> & { trip: Trip }): ReactElement {
  const { destination, mode } = trip;
  const { tw } = useTheme();
  const query = useMemo(() => ({ destination, mode }), [destination, mode]);
  const followedRoute = useFollowedRoute(query);
  return (
    <Card isFloating style={tw`p-3`}>
      <TripPanel
        trip={trip}
        followedRoute={followedRoute}
        action={{ icon: 'directions', label: 'Show directions', onPress: () => onOpen(query) }}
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
