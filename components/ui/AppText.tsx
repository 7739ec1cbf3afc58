import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type Props = TextProps & { ref?: Ref<Text>; variant?: TextVariant; color?: ColorName };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props): ReactElement {
  const { colors, tw } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const isFigure = textStyle.fontFamily === FONT_FAMILIES.figures;
  return (
    <Text
      // Like the system's own type scale, large text grows less than body text.
      maxFontSizeMultiplier={textStyle.fontSize >= 30 ? 1.4 : 2}
      style={[textStyle, isFigure && tw`tabular-nums`, { color: colors[color] }, style]}
      {...props}
    />
  );
}
