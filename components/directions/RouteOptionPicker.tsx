import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Directions } from '@/hooks/directions/useDirections';
import { useTheme } from '@/hooks/useTheme';
import type { RouteSelection } from '@/types/route';

import { DepartureTimeButton } from '../transit/DepartureTimeButton';
import { RouteOptionCard } from './RouteOptionCard';

type Props = { directions: Directions; selection: RouteSelection };

export function RouteOptionPicker({ directions, selection }: Props): ReactElement | null {
  const { options, selected } = selection;
  const { tw } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const isFirstSelected = options[0] === selected;
  const isLastSelected = options.at(-1) === selected;

  // A followed route that traffic has slowed moves to the end, and its detour to the start.
  const revealSelectedOption = useCallback(() => {
    if (isFirstSelected) scrollRef.current?.scrollTo({ x: 0, animated: false });
    else if (isLastSelected) scrollRef.current?.scrollToEnd({ animated: false });
  }, [isFirstSelected, isLastSelected]);
  useEffect(revealSelectedOption, [revealSelectedOption]);

  const canChooseTime = directions.mode === 'transit' && !directions.trip;
  if (!canChooseTime && options.every((option) => option === selected)) return null;

  return (
    // The gesture handler's ScrollView scrolls inside a bottom sheet on Android; React Native's does not.
    <ScrollView
      key={`${directions.mode} ${selection.isClosed}`}
      ref={scrollRef}
      horizontal
      onContentSizeChange={revealSelectedOption}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={tw`gap-2 px-4 pb-3`}
    >
      {canChooseTime && <DepartureTimeButton directions={directions} />}
      <View role="radiogroup" aria-label="Routes" style={tw`flex-row gap-2`}>
        {options.map((option, index) => (
          <RouteOptionCard
            key={index}
            option={option}
            nowMs={directions.nowMs}
            isSelected={option === selected}
            onSelect={() => directions.selectOption(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
