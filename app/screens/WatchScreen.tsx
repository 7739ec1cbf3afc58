import type { ComponentProps, ReactElement } from 'react';

import { InfoRow } from '@/components/settings/InfoRow';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useWatchStatus } from '@/hooks/useWatchStatus';
import type { WatchStatus } from '@/services/watch/WatchService';

import type { ScreenProps } from '../navigation/routes';

const STATUS_BANNERS: Record<WatchStatus, ComponentProps<typeof Banner>> = {
  unpaired: {
    icon: 'watch',
    title: 'No Apple Watch is paired',
    message: 'Pair one in the Watch app on this iPhone.',
  },
  notInstalled: {
    icon: 'download',
    iconColor: 'warning',
    title: "Pinward isn't on your watch yet",
    message: 'In the Watch app, scroll to Available Apps and install Pinward.',
  },
  connected: {
    icon: 'check',
    iconColor: 'primary',
    title: 'Your watch is connected',
    message: 'It gets Home, Work and your 10 most recent pins from this iPhone.',
  },
};

export function WatchScreen({ navigation }: ScreenProps<'Watch'>): ReactElement {
  const status = useWatchStatus();
  return (
    <ScrollScreen title="Watch" onBack={navigation.goBack}>
      {status ? <Banner {...STATUS_BANNERS[status]} /> : null}
      <ListGroup title="On your wrist">
        <InfoRow
          icon="map-marker-plus"
          color="primary"
          title="Pin here without your phone"
          body="The watch keeps the pin, with its time, until your iPhone is near again."
        />
        <InfoRow
          icon="near-me"
          color="accent"
          title="Directions at a glance"
          body="See the travel time and each step. Start opens Maps on the watch, even with no iPhone nearby."
        />
        <InfoRow
          icon="clock-outline"
          color="pinTypeCar"
          title="One touch from the watch face"
          body="Touch and hold your watch face, tap Edit and add Pinward. It opens your most recent pin."
        />
      </ListGroup>
    </ScrollScreen>
  );
}
