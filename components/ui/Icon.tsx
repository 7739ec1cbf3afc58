import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that comes from data, such as a transit line's. Takes precedence over `color`. */
  hexColor?: string;
};

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text', hexColor }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={hexColor ?? colors[color]} />
  );
}
