import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { PIN_TYPES } from '@/types/pin';

import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { StateMessage } from '../ui/StateMessage';
import { PIN_TYPE_STYLES } from './pinTypeStyles';

type Props = { onOpenMap: () => void; onImport: () => void };

export function EmptyPinList({ onOpenMap, onImport }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <StateMessage
      title="No pins yet — tap Pin here on the map."
      illustration={
        <View style={tw`flex-row gap-2`}>
          {PIN_TYPES.map((type) => (
            <IconTile key={type} {...PIN_TYPE_STYLES[type]} size={44} />
          ))}
        </View>
      }
    >
      <Button icon="map" label="Open the map" onPress={onOpenMap} />
      <Button variant="secondary" label="Import places" onPress={onImport} />
    </StateMessage>
  );
}
