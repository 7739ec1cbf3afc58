import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';
import type { QuickNavSlot } from '@/types/quickNav';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';
import { SLOT_ICONS } from './slotIcons';

type Props = { slot: QuickNavSlot; onPress: () => void };

export function UnsetSlotButton({ slot, onPress }: Props): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const label = `Set ${QUICK_NAV_LABELS[slot]}`;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`min-h-16 grow flex-row items-center gap-2.5 py-2.5 pl-3 pr-1`}
    >
      {hasLargeText ? null : <IconTile icon={SLOT_ICONS[slot]} size={36} />}
      <View style={tw`flex-1`}>
        <AppText variant="rowTitle">{label}</AppText>
        {hasLargeText ? null : (
          <AppText variant="caption" color="textSecondary">
            Go in one tap
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
