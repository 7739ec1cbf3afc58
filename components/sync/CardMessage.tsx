import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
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
  useAnnouncement(title);
  return (
    <View style={tw`items-center gap-4`}>
      <IconTile icon={icon} color={color} size={48} />
      <View accessible style={tw`gap-1`}>
        <AppText variant="heading" style={tw`text-center`}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={tw`text-center`}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
