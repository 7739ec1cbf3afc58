import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsScreenVisible } from '@/hooks/useEnvironment';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { isSamePoint } from '@/lib/geo';
import { MINUTE_MS } from '@/lib/time';
import { isArrivalRecent } from '@/lib/trip/timeout';
import type { Point } from '@/types/geo';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FadeView } from '../ui/FadeView';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';

type Props = {
  /** Hides an arrival at any other point. */
  destination?: Point;
  onSaveParking: () => void;
};

/** Renders nothing unless a trip has recently ended at its destination. */
export function ArrivalCard({ destination, onSaveParking }: Props): ReactElement | null {
  const { tw } = useTheme();
  const { trip: tripStore } = useStores();
  const nowMs = useNow(MINUTE_MS);
  const arrival = useStore(tripStore, ({ arrival }) => {
    if (!arrival || !isArrivalRecent(arrival, nowMs)) return null;
    return !destination || isSamePoint(arrival.destination, destination) ? arrival : null;
  });
  useAnnouncement(
    useIsScreenVisible() && arrival ? `You've arrived at ${arrival.destination.name}` : null,
  );
  if (!arrival) return null;

  function handleSaveParking(): void {
    tripStore.dismissArrival();
    onSaveParking();
  }

  return (
    <FadeView>
      <Card isFloating style={tw`gap-2 p-2`}>
        <View style={tw`flex-row items-center gap-3`}>
          <IconTile icon="flag-checkered" color="primary" />
          <View accessible style={tw`flex-1`}>
            <AppText variant="rowTitle">You've arrived</AppText>
            <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
              {arrival.destination.name}
            </AppText>
          </View>
          <IconButton
            icon="close"
            color="textSecondary"
            label="Dismiss arrival"
            onPress={tripStore.dismissArrival}
          />
        </View>
        {arrival.mode === 'drive' && (
          <Button isCompact icon="car" label="Save where you parked" onPress={handleSaveParking} />
        )}
      </Card>
    </FadeView>
  );
}
