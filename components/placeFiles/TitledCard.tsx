import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

export function TitledCard({ icon, title, message, children }: Props): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={tw`gap-4 p-4`}>
      <View style={tw`flex-row gap-3`}>
        {!hasLargeText && <IconTile icon={icon} color="primary" size={44} />}
        <View style={tw`flex-1`}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
