import { type ReactElement, useRef } from 'react';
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
  const canChooseTime = directions.mode === 'transit' && !directions.trip;
  if (!canChooseTime && options.every((option) => option === selected)) return null;

  // A followed route that traffic has slowed moves to the end of the options.
  function revealSelectedOption(): void {
    if (options.length > 1 && options.at(-1) === selected)
      scrollRef.current?.scrollToEnd({ animated: false });
  }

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
