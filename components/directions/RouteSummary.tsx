import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE } from '@/constants/labels';
import type { Directions } from '@/hooks/directions/useDirections';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { formatAsOf } from '@/lib/format/date';
import { getDurationQuantities } from '@/lib/format/duration';
import { describeStreetRoute } from '@/lib/routes/summary';
import { describeTraffic } from '@/lib/routes/traffic';
import { describeItinerary } from '@/lib/transit/itinerary';
import type { RouteSelection } from '@/types/route';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Readout } from '../ui/Readout';
import { Skeleton } from '../ui/Skeleton';
import { StatusLabel } from './StatusLabel';

type Props = { directions: Directions; onStart: () => void };

function Estimate({
  directions,
  selection,
}: {
  directions: Directions;
  selection: RouteSelection;
}): ReactElement {
  const { mode, route, isStale, nowMs } = directions;
  const { selected, isClosed } = selection;
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');

  if (isClosed) {
    return (
      <AppText aria-label="No travel time" variant="readoutMedium" color="textSecondary">
        {MISSING_VALUE}
      </AppText>
    );
  }

  const summary =
    mode === 'transit'
      ? describeItinerary(selected, nowMs)
      : describeStreetRoute(selected, unitSystem, isStale ? null : nowMs);
  const age =
    isStale && route
      ? ({ text: formatAsOf(route.fetchedAtMs, nowMs), color: 'textSecondary' } as const)
      : null;
  const status = age ?? (mode === 'drive' ? describeTraffic(selected) : null);

  return (
    <>
      <Readout
        size="medium"
        quantities={getDurationQuantities(selected.etaSeconds)}
        color={isStale ? 'textSecondary' : 'text'}
      />
      <View accessible style={tw`-mt-1 flex-row flex-wrap gap-x-2`}>
        <StatusLabel text={summary} color="textSecondary" />
        {status ? <StatusLabel {...status} /> : null}
      </View>
    </>
  );
}

export function RouteSummary({ directions, onStart }: Props): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsNarrowLayout(260);
  return (
    <View style={tw.style('gap-3', !isStacked && 'flex-row items-center')}>
      <View style={tw.style(!isStacked && 'flex-1')}>
        {directions.selection ? (
          <Estimate directions={directions} selection={directions.selection} />
        ) : (
          <View accessible role="progressbar" aria-label="Finding a route" style={tw`gap-2 pt-2`}>
            <Skeleton width={96} height={36} />
            <Skeleton width={150} height={15} />
          </View>
        )}
      </View>
      <Button variant="accent" icon="navigation" label="Start" onPress={onStart} style={tw`px-5`} />
    </View>
  );
}
