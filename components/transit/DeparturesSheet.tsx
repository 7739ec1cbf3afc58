import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDepartures } from '@/hooks/directions/useDepartures';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';
import { formatAsOf } from '@/lib/format/date';
import type { TransitStop } from '@/types/route';

import { SkeletonRows } from '../directions/SkeletonRows';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';
import { DepartureRow } from './DepartureRow';

const MAX_HEIGHT_RATIO = 0.65;

type Props = { stop: TransitStop; onClose: () => void };

export function DeparturesSheet({ stop, onClose }: Props): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const { departures, failure, isStale, fetchedAtMs, nowMs, refresh } = useDepartures(stop.id);
  const maxHeight = Math.round(useWindowDimensions().height * MAX_HEIGHT_RATIO);
  const age = departures ? `Times ${formatAsOf(fetchedAtMs, nowMs)}` : undefined;

  return (
    <Sheet
      title="Next departures"
      maxHeight={hasLargeText ? undefined : maxHeight}
      onClose={onClose}
    >
      <AppText role="heading" variant="heading" style={tw`-mt-2 text-[26px] leading-8`}>
        {stop.name}
      </AppText>
      {failure === 'offline' && (
        <Banner
          icon="cloud-off-outline"
          title="You're offline"
          message={age ?? 'Departures need a connection.'}
        />
      )}
      {failure === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          title="Departures couldn't be loaded"
          message={age}
          action={{ label: 'Try again', onPress: refresh }}
        />
      )}
      {!failure && departures?.length === 0 && (
        <Banner
          icon="timetable"
          title="No upcoming departures"
          message="Try another stop or come back later."
        />
      )}
      {!failure && !departures && (
        <View accessible role="progressbar" aria-label="Loading departures">
          <SkeletonRows />
        </View>
      )}
      <View role="group" aria-label="Departures">
        {departures?.map((departure, index) => (
          <DepartureRow key={index} departure={departure} nowMs={nowMs} isStale={isStale} />
        ))}
      </View>
    </Sheet>
  );
}
