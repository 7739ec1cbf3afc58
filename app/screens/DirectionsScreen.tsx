import type { ReactElement } from 'react';

import { DirectionsView } from '@/components/directions/DirectionsView';
import { useLocationUpdates } from '@/hooks/location/useLocation';
import { formatCoordinates } from '@/lib/format/coordinates';

import type { ScreenProps } from '../navigation/routes';

export function DirectionsScreen({ navigation, route }: ScreenProps<'Directions'>): ReactElement {
  const { destination, mode } = route.params;
  useLocationUpdates();
  return (
    <DirectionsView
      // A quick action or a link can give this screen another destination.
      key={formatCoordinates(destination)}
      destination={destination}
      mode={mode}
      onModeChange={(nextMode) => navigation.setParams({ mode: nextMode })}
      onBack={navigation.goBack}
      onOpenCompass={() => navigation.navigate('Compass', { destination })}
      onSaveParking={() =>
        navigation.popTo('Tabs', { screen: 'Map', params: { draft: { type: 'car' } } })
      }
    />
  );
}
