import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TRAVEL_MODE_LABELS } from '@/constants/labels';
import { useLocationAccessAction } from '@/hooks/location/useLocationAccessAction';
import { useTheme } from '@/hooks/useTheme';
import type { RouteFailure } from '@/types/route';
import type { TravelMode } from '@/types/travel';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { TRAVEL_MODE_ICONS } from '../ui/TravelModePicker';

const TRANSIT_FALLBACK_MODES = ['walk', 'drive'] as const;

type Props = {
  failure: RouteFailure;
  isRetrying: boolean;
  onRetry: () => void;
  onStart: () => void;
  onModeChange: (mode: TravelMode) => void;
  onOpenCompass: () => void;
};

export function RouteFailureActions({
  failure,
  isRetrying,
  onRetry,
  onStart,
  onModeChange,
  onOpenCompass,
}: Props): ReactElement {
  const { tw } = useTheme();
  const accessAction = useLocationAccessAction();
  const isTransitMissing = failure === 'no_transit_route' || failure === 'no_transit_data';
  const needsAccess = failure === 'no_location' && accessAction !== null;
  const isCompassPrimary = !isTransitMissing && !needsAccess;
  const secondaryAction = isCompassPrimary
    ? { label: 'Try again', onPress: onRetry, isBusy: isRetrying }
    : { label: 'Compass', onPress: onOpenCompass };

  return (
    <View style={tw`gap-2`}>
      {isTransitMissing && (
        <ButtonRow
          buttons={TRANSIT_FALLBACK_MODES.map((mode) => ({
            icon: TRAVEL_MODE_ICONS[mode],
            label: TRAVEL_MODE_LABELS[mode],
            onPress: () => onModeChange(mode),
          }))}
        />
      )}
      {needsAccess && <Button icon="crosshairs-gps" {...accessAction} />}
      {isCompassPrimary && (
        <Button variant="accent" icon="compass" label="Use the compass" onPress={onOpenCompass} />
      )}
      <ButtonRow
        buttons={[
          { variant: 'secondary', ...secondaryAction },
          { variant: 'secondary', label: 'Start in Maps', onPress: onStart },
        ]}
      />
    </View>
  );
}
