import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classNames: 'bg-primary', contentColor: 'onPrimary' },
  /** Amber means "go there". */
  accent: { classNames: 'bg-accent', contentColor: 'onAccent' },
  /** For use on an amber surface. */
  onAccent: { classNames: 'bg-onAccent', contentColor: 'accent' },
  secondary: { classNames: 'border border-border bg-surface', contentColor: 'text' },
  danger: { classNames: 'bg-error', contentColor: 'onPrimary' },
  text: { classNames: '', contentColor: 'text' },
} satisfies Record<string, { classNames: string; contentColor: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors, tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const { classNames, contentColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-control px-3 py-1',
          classNames,
        ),
        !isCompact && tw`min-h-13`,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[contentColor]} /> : null}
      {icon && !isBusy && !hasLargeText ? (
        <Icon name={icon} size={isCompact ? 20 : 22} color={contentColor} />
      ) : null}
      <AppText
        variant="button"
        color={contentColor}
        style={tw.style('shrink text-center', isCompact && 'text-[13px]')}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
