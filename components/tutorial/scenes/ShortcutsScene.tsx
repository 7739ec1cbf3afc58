import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import { useTheme } from '@/hooks/useTheme';

import { SLOT_ICONS } from '../../quickNav/slotIcons';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { CommuteBackdrop } from './CommuteBackdrop';
import { SceneText } from './SceneText';

const SHORTCUTS = [
  { slot: 'home', etaText: '18 min' },
  { slot: 'work', etaText: '7 min' },
] as const;

export function ShortcutsScene(): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <CommuteBackdrop />
      <View style={tw`absolute inset-x-3 bottom-5 flex-row gap-2`}>
        {SHORTCUTS.map(({ slot, etaText }) => (
          <Card key={slot} isFloating style={tw`flex-1 flex-row items-center gap-2.5 p-2.5`}>
            <IconTile icon={SLOT_ICONS[slot]} color="primary" />
            <View>
              <SceneText variant="label" color="textSecondary">
                {QUICK_NAV_LABELS[slot]}
              </SceneText>
              <SceneText variant="readoutSmall" style={tw`text-[27px] leading-8`}>
                {etaText}
              </SceneText>
            </View>
          </Card>
        ))}
      </View>
    </>
  );
}
