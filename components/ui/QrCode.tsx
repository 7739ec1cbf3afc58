import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { THEME_COLORS } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';

// Scanners need dark modules inside a light margin, so the dark theme does not invert them.
const { text: color, surface: backgroundColor } = THEME_COLORS.light;

type Props = {
  value: string;
  /** Spoken by screen readers. */
  label: string;
};

export function QrCode({ value, label }: Props): ReactElement {
  const { tw } = useTheme();
  const size = useIsNarrowLayout() ? 174 : 203;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[tw`self-center rounded-control p-5`, { backgroundColor }]}
    >
      <QRCodeSvg value={value} size={size} color={color} backgroundColor={backgroundColor} />
    </View>
  );
}
