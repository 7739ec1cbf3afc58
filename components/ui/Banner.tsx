import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { FadeView } from './FadeView';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  isFloating?: boolean;
};

export function Banner({
  icon,
  iconColor,
  title,
  message,
  action,
  isFloating,
}: Props): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(title);
  return (
    <FadeView>
      <Card
        isFloating={isFloating}
        style={tw.style('gap-2 p-3', !isNarrow && 'flex-row items-center')}
      >
        <View accessible style={tw.style('flex-row items-center gap-3', !isNarrow && 'flex-1')}>
          {isFloating ? (
            <Icon name={icon} color={iconColor} />
          ) : (
            <IconTile icon={icon} color={iconColor} size={32} />
          )}
          <View style={tw`flex-1`}>
            <AppText variant="rowTitle">{title}</AppText>
            {message ? (
              <AppText variant="secondary" color="textSecondary">
                {message}
              </AppText>
            ) : null}
          </View>
        </View>
        {action ? <Button isCompact variant="secondary" {...action} /> : null}
      </Card>
    </FadeView>
  );
}
