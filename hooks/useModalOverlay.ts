import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, type Text } from 'react-native';

import { useServices } from './useServices';

// A screen reader cannot focus a view that is still transparent or off screen.
export const OVERLAY_FOCUS_DELAY_MS = 500;

/**
 * For a sheet or dialog that is open while it is mounted: hides the keyboard, which would cover it,
 * and handles Android's back button. The title that gets the returned ref receives the screen
 * reader's focus.
 */
export function useModalOverlay(onDismiss: () => void): RefObject<Text | null> {
  const { accessibility } = useServices();
  const titleRef = useRef<Text>(null);
  const dismissOverlay = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    // The latest subscription runs first, so subscribing once keeps the topmost overlay first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    const focusTimer = setTimeout(() => {
      if (titleRef.current) accessibility.focusView(titleRef.current);
    }, OVERLAY_FOCUS_DELAY_MS);
    return () => {
      subscription.remove();
      clearTimeout(focusTimer);
    };
  }, [accessibility]);

  return titleRef;
}
