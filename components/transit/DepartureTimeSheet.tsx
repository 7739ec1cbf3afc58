import { format } from 'date-fns/format';
import { upperFirst } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { formatClockTime } from '@/lib/format/date';
import {
  formatDepartureDay,
  getEarliestDepartureMs,
  MINUTE_STEP,
  shiftDepartureTime,
} from '@/lib/transit/departureTime';

import { StatusLabel } from '../directions/StatusLabel';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

type Props = {
  initialMs: number | null;
  nowMs: number;
  timeZoneNotice: string | null;
  /** Null means now. */
  onChoose: (departAtMs: number | null) => void;
  onClose: () => void;
};

export function DepartureTimeSheet({
  initialMs,
  nowMs,
  timeZoneNotice,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { tw } = useTheme();
  const earliestMs = getEarliestDepartureMs(nowMs);
  const [departAtMs, setDepartAtMs] = useState(initialMs ?? earliestMs);
  const day = upperFirst(formatDepartureDay(departAtMs, nowMs));
  const clockTime = formatClockTime(departAtMs);
  useAnnouncement(`${day} ${clockTime}`);

  const columns = [
    { unit: 'days', step: 'One day', text: day, caption: format(departAtMs, 'EEEE') },
    { unit: 'hours', step: 'One hour', text: format(departAtMs, 'HH'), caption: 'Hour' },
    {
      unit: 'minutes',
      step: `${MINUTE_STEP} minutes`,
      text: format(departAtMs, 'mm'),
      caption: 'Minute',
    },
  ] as const;

  return (
    <Sheet title="Departure time" onClose={onClose}>
      {timeZoneNotice ? <StatusLabel text={timeZoneNotice} color="textSecondary" /> : null}
      <View style={tw`flex-row gap-2`}>
        {columns.map(({ unit, step, text, caption }) => (
          <View key={unit} style={tw.style('gap-2', unit === 'days' ? 'flex-2' : 'flex-1')}>
            <IconButton
              variant="inset"
              icon="chevron-up"
              label={`${step} later`}
              onPress={() => setDepartAtMs(shiftDepartureTime(departAtMs, unit, 1, nowMs))}
              style={tw`w-full`}
            />
            <View accessible style={tw`items-center`}>
              <AppText variant="readoutSmall" numberOfLines={1} adjustsFontSizeToFit>
                {text}
              </AppText>
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {caption}
              </AppText>
            </View>
            <IconButton
              variant="inset"
              icon="chevron-down"
              label={`${step} earlier`}
              isDisabled={departAtMs <= earliestMs}
              onPress={() => setDepartAtMs(shiftDepartureTime(departAtMs, unit, -1, nowMs))}
              style={tw`w-full`}
            />
          </View>
        ))}
      </View>
      <ButtonRow
        buttons={[
          { variant: 'secondary', label: 'Leave now', onPress: () => onChoose(null) },
          { label: `Leave at ${clockTime}`, onPress: () => onChoose(departAtMs) },
        ]}
      />
    </Sheet>
  );
}
