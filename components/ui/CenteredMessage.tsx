import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

type Props = {
  title: string;
  titleVariant: 'title' | 'heading';
  message: string;
  style?: StyleProp<ViewStyle>;
};

/** Announces `title` to screen readers. */
export function CenteredMessage({ title, titleVariant, message, style }: Props): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(title);
  return (
    <View accessible style={[tw`gap-1`, style]}>
      <AppText variant={titleVariant} style={tw`text-center`}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={tw`text-center`}>
        {message}
      </AppText>
    </View>
  );
}
