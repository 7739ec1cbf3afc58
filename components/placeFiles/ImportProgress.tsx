import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TitledCard } from './TitledCard';

const TITLE = 'Reading your file';

type Props = { percent: number; onCancel: () => void };

export function ImportProgress({ percent, onCancel }: Props): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(TITLE);
  return (
    <TitledCard icon="file-search-outline" title={TITLE} message="Nothing is saved yet.">
      <View
        accessible
        role="progressbar"
        aria-label={TITLE}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={tw`flex-row items-center gap-3`}
      >
        <View style={tw`h-2 flex-1 overflow-hidden rounded-tag bg-surfaceInset`}>
          <View style={[tw`h-2 bg-primary`, { width: `${percent}%` }]} />
        </View>
        <AppText variant="figure" style={tw`min-w-10 text-right`}>{`${percent}%`}</AppText>
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </TitledCard>
  );
}
