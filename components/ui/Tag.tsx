import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

type Props = {
  label: string;
  color?: ColorName;
  /** False for text with units, whose case has a meaning. */
  isUppercase?: boolean;
  accessibilityLabel?: string;
};

export function Tag({
  label,
  color = 'success',
  isUppercase = true,
  accessibilityLabel,
}: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`rounded-tag border border-${color} px-1.5`}>
      <AppText
        aria-label={accessibilityLabel}
        variant="label"
        color={color}
        style={tw.style('text-[11px]', !isUppercase && 'normal-case')}
      >
        {label}
      </AppText>
    </View>
  );
}
