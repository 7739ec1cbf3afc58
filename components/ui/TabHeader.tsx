import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

type Props = { title: string; subtitle?: string; accessory?: ReactNode };

export function TabHeader({ title, subtitle, accessory }: Props): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[tw`flex-row items-center gap-3 px-4 pb-3`, { paddingTop: top + 12 }]}>
      <View style={tw`flex-1`}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}
