import type { ReactElement } from 'react';

import { useLocationAccess } from '@/hooks/useLocation';
import { usePins } from '@/hooks/usePins';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { canLocate } from '@/lib/locationAccess';
import { buildOverviewCamera } from '@/lib/mapCamera';
import type { MapCamera } from '@/types/map';

import { IconButton } from '../ui/IconButton';
import { PassThroughView } from '../ui/PassThroughView';

type Props = {
  bottomOffset: number;
  isFollowing: boolean;
  /** Null resumes following the user. */
  onCameraChange: (camera: MapCamera | null) => void;
};

export function MapTools({
  bottomOffset,
  isFollowing,
  onCameraChange,
}: Props): ReactElement | null {
  const { tw } = useTheme();
  const { MapView } = useServices();
  const pins = usePins();
  const access = useLocationAccess();
  if (!MapView) return null;
  return (
    <PassThroughView style={[tw`absolute right-3 gap-2`, { bottom: bottomOffset + 12 }]}>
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
        color={isFollowing ? 'primary' : 'text'}
        label="Recentre"
        isDisabled={!canLocate(access)}
        onPress={() => onCameraChange(null)}
      />
    </PassThroughView>
  );
}
