import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Props = ViewProps & { isFloating?: boolean };

export function Card({ isFloating = false, style, ...props }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`rounded-card border border-border bg-surface`,
        isFloating && FLOATING_SHADOW,
        style,
      ]}
      {...props}
    />
  );
}
