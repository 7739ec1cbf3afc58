import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { TUTORIAL_CARDS } from '@/constants/tutorial';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useTheme } from '@/hooks/useTheme';

import { TutorialCard } from './TutorialCard';

const LAST_INDEX = TUTORIAL_CARDS.length - 1;
const TIMING = { duration: ANIMATION_DURATION_MS };
const ACTIVATION_DISTANCE = 12;
/** A swipe changes the card when its projected distance exceeds this fraction of the width. */
const SWIPE_THRESHOLD = 0.3;
const PROJECTION_SECONDS = 0.2;
/** The fraction of the width by which the first and last cards can be dragged outwards. */
const MAX_OVERSCROLL = 0.1;

type Props = { index: number; onIndexChange: (index: number) => void };

export function TutorialPager({ index, onIndexChange }: Props): ReactElement {
  const { tw } = useTheme();
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, onLayout] = useMeasuredHeight(windowHeight);
  const fractionalIndex = useSharedValue(index);

  useEffect(() => fractionalIndex.set(withTiming(index, TIMING)), [fractionalIndex, index]);

  const swipe = Gesture.Pan()
    .withTestId('tutorial-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const draggedIndex = Math.max(index - translationX / width, -MAX_OVERSCROLL);
      fractionalIndex.set(Math.min(draggedIndex, LAST_INDEX + MAX_OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }) => {
      const offset = (translationX + velocityX * PROJECTION_SECONDS) / width;
      const step = Math.abs(offset) > SWIPE_THRESHOLD ? -Math.sign(offset) : 0;
      const nextIndex = Math.min(Math.max(index + step, 0), LAST_INDEX);
      fractionalIndex.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: -fractionalIndex.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View onLayout={onLayout} style={tw`flex-1 overflow-hidden`}>
        <Animated.View
          style={[tw`flex-1 flex-row`, { width: width * TUTORIAL_CARDS.length }, translation]}
        >
          {TUTORIAL_CARDS.map((card, cardIndex) => (
            <TutorialCard
              key={card.topic}
              card={card}
              height={height}
              isCurrent={cardIndex === index}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
