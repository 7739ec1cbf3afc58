import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

/** The largest system font scale that the text inside follows. */
export const MaxFontScaleContext = createContext(2);

type Props = TextProps & { ref?: Ref<Text>; variant?: TextVariant; color?: ColorName };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props): ReactElement {
  const { colors, tw } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const textStyle = TEXT_STYLES[variant];
  const isFigure = textStyle.fontFamily === FONT_FAMILIES.figures;
  return (
    <Text
      // Like the system's own type scale, large text grows less than body text.
      maxFontSizeMultiplier={textStyle.fontSize >= 30 ? 1.4 : maxFontScale}
      style={[textStyle, isFigure && tw`tabular-nums`, { color: colors[color] }, style]}
      {...props}
    />
  );
}
