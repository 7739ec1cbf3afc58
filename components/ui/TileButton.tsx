import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; color?: ColorName; onPress: () => void };

/** Four fit in a wrapping row, and two with large text. */
export function TileButton({ icon, label, color, onPress }: Props): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw.style(
        'min-h-15 grow items-center justify-center gap-0.5 rounded-card border border-border bg-surface py-2',
        hasLargeText ? 'basis-2/5' : 'basis-1/5',
      )}
    >
      <Icon name={icon} color={color} />
      <AppText variant="control" color={color} style={tw`text-[13px]`}>
        {label}
      </AppText>
    </Touchable>
  );
}
