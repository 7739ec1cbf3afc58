import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';
import { formatDuration } from '@/lib/format/duration';
import { expandUnits } from '@/lib/format/quantity';
import type { Detour, RouteOption } from '@/types/route';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FadeView } from '../ui/FadeView';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

type Props = { detour: Detour; onTake: (option: RouteOption) => void; onDismiss: () => void };

export function DetourBanner({ detour, onTake, onDismiss }: Props): ReactElement {
  const { option, savedMinutes } = detour;
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const isStacked = useHasLargeText();
  const isClosure = savedMinutes === null;
  const title = isClosure ? 'Road closed ahead' : `${formatDuration(savedMinutes * 60)} faster`;
  const detail = [isClosure && formatDuration(option.etaSeconds), option.via && `via ${option.via}`]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(`Detour: ${title}, ${detail}`);

  return (
    <FadeView
      style={[
        tw`flex-row flex-wrap items-center justify-end rounded-card bg-accent py-1.5 pl-3`,
        FLOATING_SHADOW,
      ]}
    >
      <View
        accessible
        aria-label={expandUnits(`${title}, ${detail}`)}
        style={tw.style('flex-row items-center gap-2.5 pr-2', isStacked ? 'w-full' : 'flex-1')}
      >
        {!isNarrow && (
          <Icon name={isClosure ? 'traffic-cone' : 'directions-fork'} color="onAccent" />
        )}
        <View style={tw`flex-1`}>
          <AppText variant="rowTitle" color="onAccent">
            {title}
          </AppText>
          {detail !== '' && (
            <AppText variant="secondary" color="onAccent" numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      <Button
        isCompact
        variant="onAccent"
        label="Take detour"
        onPress={() => onTake(option)}
        style={isClosure && tw`mr-1.5`}
      />
      {!isClosure && (
        <IconButton icon="close" color="onAccent" label="Dismiss detour" onPress={onDismiss} />
      )}
    </FadeView>
  );
}
