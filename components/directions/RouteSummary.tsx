import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Directions } from '@/hooks/directions/useDirections';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePreference } from '@/hooks/usePreference';
import { useTheme } from '@/hooks/useTheme';
import { formatAsOf } from '@/lib/format/date';
import { getDurationQuantities } from '@/lib/format/duration';
import { describeStreetRoute } from '@/lib/routes/summary';
import { describeTraffic } from '@/lib/routes/traffic';
import { describeItinerary, getItineraryTimes } from '@/lib/transit/itinerary';
import { describeTimeZoneDifference, getTimeZoneDifferenceMs } from '@/lib/transit/time';
import type { RouteSelection } from '@/types/route';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Readout } from '../ui/Readout';
import { Skeleton } from '../ui/Skeleton';
import { StatusLabel } from './StatusLabel';

type Props = { directions: Directions; onStart: () => void };

type EstimateProps = { directions: Directions; selection: RouteSelection };

function EtaReadout({ directions, selection }: EstimateProps): ReactElement {
  if (selection.isClosed) {
    return (
      <AppText variant="readoutSmall" color="error">
        Route closed
      </AppText>
    );
  }
  return (
    <Readout
      size="medium"
      quantities={getDurationQuantities(selection.selected.etaSeconds)}
      color={directions.isStale ? 'textSecondary' : 'text'}
    />
  );
}

function EtaCaption({ directions, selection }: EstimateProps): ReactElement {
  const { mode, route, isStale, nowMs } = directions;
  const { selected, isClosed } = selection;
  const { tw } = useTheme();
  const [unitSystem] = usePreference('unitSystem');
  if (isClosed) return <StatusLabel text="Choose another way round" color="textSecondary" />;

  const summary =
    mode === 'transit'
      ? describeItinerary(selected, nowMs)
      : describeStreetRoute(selected, unitSystem, isStale ? null : nowMs);
  if (isStale && route) {
    return (
      <StatusLabel
        text={`${summary} · ${formatAsOf(route.fetchedAtMs, nowMs)}`}
        color="textSecondary"
      />
    );
  }
  const times = getItineraryTimes(selected);
  const timeZoneNotice =
    times && describeTimeZoneDifference(getTimeZoneDifferenceMs(times.departAt));
  return (
    <View accessible style={tw`flex-row flex-wrap gap-x-2`}>
      <StatusLabel text={summary} color="textSecondary" />
      {mode === 'drive' && <StatusLabel {...describeTraffic(selected)} />}
      {timeZoneNotice ? <StatusLabel text={timeZoneNotice} color="warning" /> : null}
    </View>
  );
}

export function RouteSummary({ directions, onStart }: Props): ReactElement {
  const { selection } = directions;
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout(390);
  const caption = selection && <EtaCaption directions={directions} selection={selection} />;
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row items-center gap-3`}>
        {selection ? (
          <View style={tw`flex-1`}>
            <EtaReadout directions={directions} selection={selection} />
            {!isNarrow && caption}
          </View>
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label="Finding a route"
            style={tw`flex-1 gap-2 py-1`}
          >
            <Skeleton width={96} height={36} />
            <Skeleton width="70%" height={15} />
          </View>
        )}
        <Button
          variant="accent"
          icon="navigation"
          label="Start"
          onPress={onStart}
          style={tw`px-5`}
        />
      </View>
      {isNarrow && caption}
    </View>
  );
}
