import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Skeleton } from '../ui/Skeleton';

const TEXT_WIDTHS = ['60%', '45%', '55%'] as const;

export function SkeletonRows(): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      {TEXT_WIDTHS.map((width) => (
        <View key={width} style={tw`h-15 flex-row items-center gap-3 border-t border-border`}>
          <Skeleton width={40} height={40} />
          <Skeleton width={width} height={16} />
        </View>
      ))}
    </>
  );
}
