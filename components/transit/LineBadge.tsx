import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getLineColors } from '@/lib/transit/lineColors';
import type { TransitLeg } from '@/types/route';

import { LEG_MODE_ICONS } from '../directions/routeIcons';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = {
  line: Pick<TransitLeg, 'mode' | 'lineName' | 'color' | 'textColor'>;
  isCompact?: boolean;
};

export function LineBadge({ line, isCompact = false }: Props): ReactElement {
  const { colors, tw } = useTheme();
  const { fill, text } = getLineColors(line, colors);
  return (
    <View
      style={tw.style(
        'max-w-32 flex-row items-center justify-center gap-0.5',
        isCompact ? 'rounded-tag px-1' : 'min-w-12 rounded-control px-1.5 py-0.5',
        { backgroundColor: fill },
      )}
    >
      <Icon name={LEG_MODE_ICONS[line.mode]} size={isCompact ? 14 : 18} hexColor={text} />
      <AppText
        variant={isCompact ? 'control' : 'rowTitle'}
        numberOfLines={1}
        style={[tw`shrink`, { color: text }]}
      >
        {line.lineName}
      </AppText>
    </View>
  );
}
