import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { title: string; onBack: () => void };

export function ScreenHeader({ title, onBack }: Props): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[tw`flex-row items-center gap-3 px-4 pb-2`, { paddingTop: top + 12 }]}>
      <IconButton variant="outlined" icon="arrow-left" label="Back" onPress={onBack} />
      <AppText role="heading" variant="heading" numberOfLines={2} style={tw`flex-1`}>
        {title}
      </AppText>
    </View>
  );
}
