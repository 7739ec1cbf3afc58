import type { ReactElement } from 'react';

import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { Button } from '../ui/Button';

export function StopTripButton(): ReactElement {
  const { tw } = useTheme();
  const { stopTrip } = useStores().trip;
  return (
    <Button
      isCompact
      variant="danger"
      icon="stop"
      label="Stop"
      onPress={stopTrip}
      style={tw`min-h-12`}
    />
  );
}
