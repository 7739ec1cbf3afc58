import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { preventUnitBreaks } from '@/lib/format/quantity';

/** The largest system font scale that the text inside follows. */
export const MaxFontScaleContext = createContext(Infinity);

type Props = TextProps & { ref?: Ref<Text>; variant?: TextVariant; color?: ColorName };

/** Like the system's own type scale, large text grows less than body text. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 30) return 1.4;
  return fontSize >= 20 ? 1.7 : 2;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...props
}: Props): ReactElement {
  const { colors, tw } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const textStyle = TEXT_STYLES[variant];
  const isFigure = textStyle.fontFamily === FONT_FAMILIES.figures;
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, getMaxFontScale(textStyle.fontSize))}
      style={[textStyle, isFigure && tw`tabular-nums`, { color: colors[color] }, style]}
      {...props}
    >
      {typeof children === 'string' && !props.selectable ? preventUnitBreaks(children) : children}
    </Text>
  );
}
