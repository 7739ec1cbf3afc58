import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export type ListRowContent = {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
};

type Props = ListRowContent &
  Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
    value?: string;
    /** Without it the row is static text. */
    onPress?: () => void;
    isDestructive?: boolean;
    /** Replaces the chevron of a pressable row; null removes it. */
    accessory?: ReactNode;
  };

export function ListRow({
  label,
  description,
  value,
  icon,
  iconColor = 'primary',
  onPress,
  isDisabled,
  isDestructive = false,
  accessory = onPress ? <Icon name="chevron-right" color="textSecondary" /> : null,
  ...accessibilityProps
}: Props): ReactElement {
  const { tw } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      style={tw`min-h-14 flex-row items-center gap-3 border-t border-border px-3 py-2`}
      {...(onPress && { onPress, disabled: isDisabled })}
      {...accessibilityProps}
    >
      {icon ? <IconTile icon={icon} color={isDestructive ? 'error' : iconColor} size={32} /> : null}
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
          <AppText color={isDestructive ? 'error' : 'text'} style={tw`shrink`}>
            {label}
          </AppText>
          {value ? (
            <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={tw`shrink`}>
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </Container>
  );
}
