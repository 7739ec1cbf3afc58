import type { ReactElement } from 'react';

import { useLocationAccess } from '@/hooks/location/useLocation';
import { useLocationAccessAction } from '@/hooks/location/useLocationAccessAction';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';

/** Explains a missing or approximate position, and offers the step that fixes it. */
export function LocationBanner({ isFloating }: { isFloating?: boolean }): ReactElement | null {
  const { linking } = useServices();
  const accessAction = useLocationAccessAction();
  const access = useLocationAccess();

  if (access === 'approximate') {
    return (
      <Banner
        isFloating={isFloating}
        icon="map-marker-radius"
        iconColor="warning"
        title="Location is approximate"
        message="Pins may be far from where you stand."
        action={{ label: 'Open settings', onPress: linking.openAppSettings }}
      />
    );
  }

  if (!accessAction) return null;
  return (
    <Banner
      isFloating={isFloating}
      icon="map-marker-off"
      iconColor="error"
      title={access === 'disabled' ? "Your phone's location is off" : 'Location is off'}
      message="Turn it on to save pins and see travel times."
      action={accessAction}
    />
  );
}
