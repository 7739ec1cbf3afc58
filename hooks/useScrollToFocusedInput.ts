import { type RefObject, useEffect, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Leaves room for one line of error text below the input. */
const INPUT_MARGIN = 32;

type ScrollProps = {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
  onLayout: (event: LayoutChangeEvent) => void;
  onContentSizeChange: () => void;
};

/**
 * The props that keep a scroll view's focused input visible when the keyboard opens or the input
 * grows. iOS does not do so for a multiline input, and neither platform knows about a footer that
 * covers the bottom `coveredHeight` of the scroll view.
 */
export function useScrollToFocusedInput(coveredHeight = 0): ScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const lastInputHeight = useRef(0);

  const scrollToInput = useLatestCallback((isOnlyIfGrown: boolean) => {
    if (!contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hasGrown = height > lastInputHeight.current;
      lastInputHeight.current = height;
      const y = top + height + INPUT_MARGIN + coveredHeight - viewportHeight.current;
      if (y > 0 && (hasGrown || !isOnlyIfGrown)) scrollRef.current?.scrollTo({ y });
    });
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToInput(false));
    return () => subscription.remove();
  }, [scrollToInput]);

  return {
    ref: scrollRef,
    // React Native's type for this prop predates nullable ref objects.
    innerViewRef: contentRef as RefObject<View>,
    // On Android the scroll view shrinks after keyboardDidShow.
    onLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
      scrollToInput(false);
    },
    onContentSizeChange: () => scrollToInput(true),
  };
}
