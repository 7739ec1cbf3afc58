import type { ReactElement } from 'react';

import type { Directions } from '@/hooks/directions/useDirections';
import { useTripActions } from '@/hooks/directions/useTripActions';
import type { TravelMode } from '@/types/travel';

import { DepartureTimeButton } from '../transit/DepartureTimeButton';
import { TripPanel } from '../trip/TripPanel';
import { EtaModePicker } from './EtaModePicker';
import { RefreshFailureNotice } from './RefreshFailureNotice';
import { RouteFailureActions } from './RouteFailureActions';
import { RouteFailureMessage } from './RouteFailureMessage';
import { RouteSummary } from './RouteSummary';

type Props = {
  directions: Directions;
  onModeChange: (mode: TravelMode) => void;
  onOpenCompass: () => void;
};

/** The part of the sheet that is always visible. */
export function RouteOverview({ directions, onModeChange, onOpenCompass }: Props): ReactElement {
  const { destination, mode, selection, failure, isExpired, trip } = directions;
  const { startTrip, openMapsApp } = useTripActions();

  function handleStart(): void {
    void startTrip({
      destination,
      mode,
      option: selection && !isExpired ? selection.selected : null,
    });
  }

  if (failure && !selection && !trip) {
    return (
      <>
        <EtaModePicker directions={directions} onChange={onModeChange} />
        <RouteFailureMessage failure={failure} destination={destination} />
        {(failure === 'no_transit_route' || directions.departAtMs !== null) && (
          <DepartureTimeButton directions={directions} />
        )}
        <RouteFailureActions
          failure={failure}
          isRetrying={directions.isFetching}
          onRetry={directions.refresh}
          onStart={handleStart}
          onModeChange={onModeChange}
          onOpenCompass={onOpenCompass}
        />
      </>
    );
  }

  return (
    <>
      {trip ? null : <EtaModePicker directions={directions} onChange={onModeChange} />}
      {trip ? (
        <TripPanel
          trip={trip}
          followedRoute={directions}
          action={{
            icon: 'open-in-new',
            label: 'Open in Maps',
            onPress: () => void openMapsApp(trip),
          }}
        />
      ) : (
        <RouteSummary directions={directions} onStart={handleStart} />
      )}
      {failure ? (
        <RefreshFailureNotice
          failure={failure}
          isRetrying={directions.isFetching}
          onRetry={directions.refresh}
          onOpenCompass={onOpenCompass}
        />
      ) : null}
    </>
  );
}
