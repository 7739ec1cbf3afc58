import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { tone: 'error' | 'warning'; message: string };

/** One announced sentence beside the field or action that it concerns. */
export function InlineMessage({ tone, message }: Props): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(message);
  return (
    <View style={tw`flex-row gap-1.5`}>
      <Icon
        name={tone === 'error' ? 'alert-circle-outline' : 'alert-outline'}
        size={18}
        color={tone}
      />
      <AppText variant="secondary" color={tone} style={tw`flex-1`}>
        {message}
      </AppText>
    </View>
  );
}
