import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { Button } from '../ui/Button';
import { InlineMessage } from '../ui/InlineMessage';
import { Tag } from '../ui/Tag';
import { TitledCard } from './TitledCard';

const FORMAT_LABELS = ['GPX', 'KML', 'KMZ', 'GeoJSON', 'CSV', 'Takeout'];

type Props = { isPrimary: boolean; errorMessage?: string };

export function ImportCard({ isPrimary, errorMessage }: Props): ReactElement {
  const { tw } = useTheme();
  const { placeImport } = useStores();
  return (
    <TitledCard
      icon="tray-arrow-down"
      title="Bring your places"
      message="From Google Maps, Organic Maps, OsmAnd or a spreadsheet. You see a preview first."
    >
      <View accessible style={tw`flex-row flex-wrap gap-1.5`}>
        {FORMAT_LABELS.map((label) => (
          <Tag key={label} label={label} color="textSecondary" isUppercase={false} />
        ))}
      </View>
      {errorMessage ? <InlineMessage tone="error" message={errorMessage} /> : null}
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="folder-open-outline"
        label="Choose a file"
        onPress={placeImport.chooseFile}
      />
    </TitledCard>
  );
}
