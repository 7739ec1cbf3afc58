import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TUTORIAL_CARDS } from '@/constants/tutorial';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ToastSpacer } from '../ui/ToastSpacer';
import { TutorialPager } from './TutorialPager';

const CARD_COUNT = TUTORIAL_CARDS.length;

/** Both Skip and Done call `onFinish`. */
export function Tutorial({ onFinish }: { onFinish: () => void }): ReactElement {
  const { tw } = useTheme();
  const [index, setIndex] = useState(0);
  const isLastCard = index === CARD_COUNT - 1;
  const progressLabel = `Card ${index + 1} of ${CARD_COUNT}`;
  const card = TUTORIAL_CARDS[index];
  useAnnouncement(card ? `${progressLabel}. ${card.title}. ${card.body}` : null);

  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      <View style={tw`min-h-14 flex-row items-center justify-between pl-6 pr-3`}>
        <AppText aria-label={progressLabel} variant="label" color="textSecondary">
          {`${index + 1} / ${CARD_COUNT}`}
        </AppText>
        {isLastCard ? null : <Button variant="text" label="Skip" onPress={onFinish} />}
      </View>
      <TutorialPager index={index} onIndexChange={setIndex} />
      <View style={tw`gap-4 px-6 py-3`}>
        <View style={tw`flex-row gap-1.5`}>
          {TUTORIAL_CARDS.map(({ topic }, cardIndex) => (
            <View
              key={topic}
              style={tw.style(
                'h-1 flex-1 rounded-tag',
                cardIndex <= index ? 'bg-primary' : 'bg-border',
              )}
            />
          ))}
        </View>
        <View style={tw`flex-row gap-2`}>
          {index > 0 && (
            <IconButton
              variant="outlined"
              icon="arrow-left"
              label="Previous"
              onPress={() => setIndex(index - 1)}
              style={tw`h-13 w-13`}
            />
          )}
          <Button
            label={isLastCard ? 'Done' : 'Next'}
            onPress={isLastCard ? onFinish : () => setIndex(index + 1)}
            style={tw`flex-1`}
          />
        </View>
      </View>
      <ToastSpacer />
    </SafeAreaView>
  );
}
