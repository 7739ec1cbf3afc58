import { clamp } from 'es-toolkit';
import { type ComponentType, memo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { TutorialCardContent, TutorialTopic } from '@/constants/tutorial';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { FindingScene } from './scenes/FindingScene';
import { NavigatingScene } from './scenes/NavigatingScene';
import { SavingScene } from './scenes/SavingScene';
import { SceneFrame } from './scenes/SceneFrame';
import { SharingScene } from './scenes/SharingScene';
import { ShortcutsScene } from './scenes/ShortcutsScene';

const SCENES: Record<TutorialTopic, ComponentType> = {
  saving: SavingScene,
  finding: FindingScene,
  navigating: NavigatingScene,
  shortcuts: ShortcutsScene,
  sharing: SharingScene,
};

const HORIZONTAL_PADDING = 24;
/** A title and three lines with their margins, at the default text size. */
const TEXT_HEIGHT = 144;

type Props = { card: TutorialCardContent; height: number; isCurrent: boolean };

export const TutorialCard = memo(function TutorialCard({
  card,
  height,
  isCurrent,
}: Props): ReactElement {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const Scene = SCENES[card.topic];
  const sceneWidth = width - 2 * HORIZONTAL_PADDING;
  const sceneHeight = clamp(height - TEXT_HEIGHT * fontScale, 0.6 * sceneWidth, 1.25 * sceneWidth);
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      alwaysBounceVertical={false}
      style={{ width }}
      contentContainerStyle={{ paddingHorizontal: HORIZONTAL_PADDING }}
    >
      <SceneFrame width={sceneWidth} height={sceneHeight}>
        <Scene />
      </SceneFrame>
      <AppText
        role="heading"
        variant="title"
        style={tw.style('pb-2', isNarrow ? 'pt-4 text-[26px]' : 'pt-7')}
      >
        {card.title}
      </AppText>
      <AppText color="textSecondary" style={tw.style(!isNarrow && 'text-[17px] leading-6')}>
        {card.body}
      </AppText>
    </ScrollView>
  );
});
