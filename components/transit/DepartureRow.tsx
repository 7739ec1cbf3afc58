import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';
import { expandUnits } from '@/lib/format/quantity';
import {
  describeDepartureStatus,
  getCountdownMinutes,
  getDepartureTime,
} from '@/lib/transit/departures';
import { describeLine } from '@/lib/transit/itinerary';
import { formatStopClockTime, formatStopDay, formatStopTime } from '@/lib/transit/time';
import type { Departure } from '@/types/route';

import { AppText } from '../ui/AppText';
import { LineBadge } from './LineBadge';

type Props = { departure: Departure; nowMs: number; isStale: boolean };

export function DepartureRow({ departure, nowMs, isStale }: Props): ReactElement {
  const { headsign, isCancelled } = departure;
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const time = getDepartureTime(departure);
  const status = describeDepartureStatus(departure, isStale);
  const minutes = isCancelled ? null : getCountdownMinutes(departure, nowMs);
  const countdown = minutes === 0 ? 'Now' : minutes;
  // The status line completes the figure: a countdown with the clock time, a clock time with its day.
  const timeNote = countdown === null ? formatStopDay(time, nowMs) : formatStopTime(time, nowMs);
  const spokenTiming = [minutes && `in ${minutes} min`, formatStopTime(time, nowMs), status.text]
    .filter(Boolean)
    .join(', ');

  const details = (
    <>
      <AppText variant="rowTitle">{headsign}</AppText>
      <AppText variant="secondary" color="textSecondary">
        <AppText variant="secondary" color={status.color}>
          {status.text}
        </AppText>
        {timeNote ? ` · ${timeNote}` : null}
      </AppText>
    </>
  );

  return (
    <View
      accessible
      aria-label={`${describeLine(departure)} to ${headsign}, ${expandUnits(spokenTiming)}`}
      style={tw`min-h-16 justify-center border-t border-border py-2`}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <LineBadge line={departure} />
        <View style={tw`flex-1`}>{!hasLargeText && details}</View>
        <AppText
          variant="readoutSmall"
          color={isCancelled || isStale ? 'textSecondary' : 'text'}
          style={tw.style('text-[24px]', isCancelled && 'line-through')}
        >
          {countdown ?? formatStopClockTime(time)}
          {minutes ? (
            <AppText variant="control" color="textSecondary">
              {' min'}
            </AppText>
          ) : null}
        </AppText>
      </View>
      {hasLargeText && details}
    </View>
  );
}
