import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

export type InfoRowContent = { icon: IconName; color: ColorName; title: string; body: string };

/** A titled paragraph in a `ListGroup`. */
export function InfoRow({ icon, color, title, body }: InfoRowContent): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible style={tw`border-t border-border p-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={icon} color={color} size={32} />
        <AppText variant="rowTitle" style={tw`flex-1 text-[16px]`}>
          {title}
        </AppText>
      </View>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={tw.style(isNarrow ? 'pt-2' : 'pl-11')}
      >
        {body}
      </AppText>
    </View>
  );
}
