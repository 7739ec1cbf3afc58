import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Destination } from '@/types/destination';

import { PIN_TYPE_STYLES } from '../pins/pinTypeStyles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

type Props = { destination: Destination; onBack: () => void };

export function DestinationHeader({ destination, onBack }: Props): ReactElement {
  const { tw } = useTheme();
  const { icon, color } = PIN_TYPE_STYLES[destination.type];
  return (
    <View style={tw`flex-row gap-2`}>
      <IconButton variant="floating" icon="arrow-left" label="Back" onPress={onBack} />
      <Card
        isFloating
        accessible
        role="heading"
        aria-label={`To ${destination.name}`}
        style={tw`flex-1 flex-row items-center gap-2 rounded-control px-3`}
      >
        <AppText variant="label" color="textSecondary">
          To
        </AppText>
        <AppText variant="rowTitle" numberOfLines={1} style={tw`flex-1`}>
          {destination.name}
        </AppText>
        <Icon name={icon} color={color} />
      </Card>
    </View>
  );
}
