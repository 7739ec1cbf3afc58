import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocationAccess } from '@/hooks/location/useLocation';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useMeetMeHere } from '@/hooks/useMeetMeHere';
import { useTheme } from '@/hooks/useTheme';
import { canLocate } from '@/lib/locationAccess';

import { QuickNavBar, type QuickNavBarProps } from '../quickNav/QuickNavBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

type Props = QuickNavBarProps & { onPinHere: () => void };

export function MapPanel({ onPinHere, ...quickNavProps }: Props): ReactElement {
  const { tw } = useTheme();
  const isDisabled = !canLocate(useLocationAccess());
  const isNarrow = useIsNarrowLayout(380);
  const hasLargeText = useHasLargeText();
  const { isLocating, sharePosition } = useMeetMeHere();
  return (
    <Card isFloating>
      <QuickNavBar {...quickNavProps} />
      <View style={tw`flex-row gap-2 p-2`}>
        <Button
          icon="map-marker-plus"
          label="Pin here"
          isDisabled={isDisabled}
          onPress={onPinHere}
          style={tw`flex-1 px-1`}
        />
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'export-variant'}
          label="Meet Me Here"
          isDisabled={isDisabled}
          isBusy={isLocating}
          onPress={() => void sharePosition()}
          style={[tw`flex-1 px-1`, hasLargeText && { flexGrow: 1.5 }]}
        />
      </View>
    </Card>
  );
}
