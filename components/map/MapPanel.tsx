import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocationAccess } from '@/hooks/useLocation';
import { useTheme } from '@/hooks/useTheme';
import { canLocate } from '@/lib/locationAccess';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

type Props = { onPinHere: () => void };

export function MapPanel({ onPinHere }: Props): ReactElement {
  const { tw } = useTheme();
  const isDisabled = !canLocate(useLocationAccess());
  return (
    <Card isFloating>
      <View style={tw`flex-row flex-wrap gap-2 p-2`}>
        <Button
          icon="map-marker-plus"
          label="Pin here"
          isDisabled={isDisabled}
          onPress={onPinHere}
          style={tw`grow`}
        />
      </View>
    </Card>
  );
}
