import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TRAVEL_MODE_LABELS } from '@/constants/labels';
import { useLocationAccessAction } from '@/hooks/useLocationAccessAction';
import { useTheme } from '@/hooks/useTheme';
import type { RouteFailure } from '@/types/route';
import type { TravelMode } from '@/types/travel';

import { Button } from '../ui/Button';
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

  return (
    <View style={tw`gap-2`}>
      {isTransitMissing && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {TRANSIT_FALLBACK_MODES.map((mode) => (
            <Button
              key={mode}
              icon={TRAVEL_MODE_ICONS[mode]}
              label={TRAVEL_MODE_LABELS[mode]}
              onPress={() => onModeChange(mode)}
              style={tw`grow`}
            />
          ))}
        </View>
      )}
      {needsAccess && <Button icon="crosshairs-gps" {...accessAction} />}
      {isCompassPrimary && (
        <Button variant="accent" icon="compass" label="Use the compass" onPress={onOpenCompass} />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          style={tw`grow`}
          {...(isCompassPrimary
            ? { label: 'Try again', onPress: onRetry, isBusy: isRetrying }
            : { label: 'Compass', onPress: onOpenCompass })}
        />
        <Button variant="secondary" label="Start in Maps" onPress={onStart} style={tw`grow`} />
      </View>
    </View>
  );
}
