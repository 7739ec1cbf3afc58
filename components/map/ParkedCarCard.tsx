import { upperFirst } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDistanceText } from '@/hooks/location/useLocation';
import { usePins } from '@/hooks/pins/usePins';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { expandUnits } from '@/lib/format/quantity';
import { formatParkingAge, selectParkedCar } from '@/lib/parkedCar';
import { MINUTE_MS } from '@/lib/time';
import type { Pin } from '@/types/pin';

import { PIN_TYPE_STYLES } from '../pins/pinTypeStyles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FadeView } from '../ui/FadeView';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

type SummaryProps = { car: Pin; nowMs: number; onPress: () => void };

function CarSummary({ car, nowMs, onPress }: SummaryProps): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const details = [useDistanceText(car), formatParkingAge(car, nowMs)].filter(Boolean);
  return (
    <Touchable
      aria-label={`Parked car: ${car.name}, ${expandUnits(details.join(', '))}`}
      onPress={onPress}
      style={tw`flex-1 flex-row items-center gap-2.5 pr-1.5`}
    >
      {isNarrow ? null : <IconTile {...PIN_TYPE_STYLES.car} />}
      <View style={tw`flex-1`}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {car.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {upperFirst(details.join(' · '))}
        </AppText>
      </View>
    </Touchable>
  );
}

type Props = { onOpen: (pinId: string) => void; onGo: (car: Pin) => void };

export function ParkedCarCard({ onOpen, onGo }: Props): ReactElement | null {
  const { tw } = useTheme();
  const { parkedCar, toasts, trip } = useStores();
  const { dismissedCreatedAtMs } = useStore(parkedCar);
  const hasTrip = useStore(trip, (state) => state.trip !== null);
  const pins = usePins();
  const nowMs = useNow(MINUTE_MS);
  const car = useMemo(
    () => selectParkedCar(pins, dismissedCreatedAtMs, nowMs),
    [dismissedCreatedAtMs, nowMs, pins],
  );
  if (!car || hasTrip) return null;

  const dismissCard = (): void => {
    parkedCar
      .update(() => ({ dismissedCreatedAtMs: Date.parse(car.createdAt) }))
      .catch(toasts.showWriteError);
  };

  return (
    <FadeView>
      <Card isFloating style={tw`flex-row items-center py-2 pl-2.5`}>
        <CarSummary car={car} nowMs={nowMs} onPress={() => onOpen(car.id)} />
        <Button
          isCompact
          variant="accent"
          icon="walk"
          label="Go"
          accessibilityLabel="Go to your car on foot"
          onPress={() => onGo(car)}
        />
        <IconButton
          icon="close"
          color="textSecondary"
          label="Hide parked car"
          onPress={dismissCard}
        />
      </Card>
    </FadeView>
  );
}
