import type { ReactElement } from 'react';

import { useLocationAccess } from '@/hooks/location/useLocation';
import { usePins } from '@/hooks/pins/usePins';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { canLocate } from '@/lib/locationAccess';
import { buildOverviewCamera } from '@/lib/mapCamera';
import type { MapCamera } from '@/types/map';

import { IconButton } from '../ui/IconButton';

type Props = {
  isFollowing: boolean;
  /** Null resumes following the user. */
  onCameraChange: (camera: MapCamera | null) => void;
};

export function MapTools({ isFollowing, onCameraChange }: Props): ReactElement | null {
  const { tw } = useTheme();
  const { MapView } = useServices();
  const pins = usePins();
  const hasAccess = canLocate(useLocationAccess());
  const recentreColor = isFollowing ? 'primary' : 'text';
  if (!MapView) return null;
  return (
    <>
      {pins.length > 0 ? (
        <IconButton
          variant="floating"
          icon="arrow-expand-all"
          label="Show all pins"
          onPress={() => onCameraChange(buildOverviewCamera(pins))}
        />
      ) : null}
      <IconButton
        variant="floating"
        icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
        color={hasAccess ? recentreColor : 'border'}
        label="Recentre"
        isDisabled={!hasAccess}
        onPress={() => onCameraChange(null)}
        // The default disabled style would let the map show through.
        style={tw`opacity-100`}
      />
    </>
  );
}
