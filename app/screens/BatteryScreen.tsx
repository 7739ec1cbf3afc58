import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BatteryWarningRow } from '@/components/settings/BatteryWarningRow';
import { InfoRow } from '@/components/settings/InfoRow';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

import type { ScreenProps } from '../navigation/routes';

export function BatteryScreen({ navigation }: ScreenProps<'Battery'>): ReactElement {
  const { linking } = useServices();
  const { profile, toasts, trip } = useStores();
  const destinationName = useStore(trip, (state) => state.trip?.destination.name);
  const isAcknowledged = useStore(profile, (state) => state.batteryNoticeAck);

  function setAcknowledged(batteryNoticeAck: boolean): void {
    profile.setFields({ batteryNoticeAck }).catch(toasts.showWriteError);
  }

  return (
    <ScrollScreen title="Battery use" onBack={navigation.goBack}>
      {destinationName === undefined ? (
        <Banner
          icon="check"
          iconColor="primary"
          title="No trip is running"
          message="Background location is off."
        />
      ) : (
        <Banner
          icon="navigation-variant"
          iconColor="warning"
          title="A trip is running"
          message={`To ${destinationName}`}
          action={{ label: 'Stop', onPress: trip.stopTrip }}
        />
      )}
      <ListGroup>
        <BatteryWarningRow />
        <InfoRow
          icon="timer-sand"
          color="primary"
          title="It stops by itself"
          body="A trip ends when you arrive or tap Stop. If you forget one, it ends on its own after 1 to 12 hours, depending on its length."
        />
      </ListGroup>
      <ListGroup title="Your choice" footnote="Pinward never needs the “Always” permission.">
        <SwitchRow
          label="Ask before my next trip"
          description="Say no, and the trip runs without background location"
          isOn={!isAcknowledged}
          onChange={(isOn) => setAcknowledged(!isOn)}
        />
        <ListRow label="Open phone settings" onPress={linking.openAppSettings} />
      </ListGroup>
    </ScrollScreen>
  );
}
