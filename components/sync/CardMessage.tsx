import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { CenteredMessage } from '../ui/CenteredMessage';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

type Props = {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
};

/** Takes the place of a code inside its card. */
export function CardMessage({ icon, color, title, message, children }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-4`}>
      <IconTile icon={icon} color={color} size={48} />
      <CenteredMessage title={title} titleVariant="heading" message={message} />
      {children}
    </View>
  );
}
