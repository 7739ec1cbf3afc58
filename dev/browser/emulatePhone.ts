import { Dimensions, TextInput } from 'react-native';

import type { SettingsStore } from '../createSettingsStore';

/** Applies the screen and text size, and fills in what react-native-web lacks. */
export function emulatePhone(settings: SettingsStore): void {
  // @gorhom/bottom-sheet calls these when one of its inputs gains or loses the focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(HTMLElement.prototype, {
    getNativeScrollRef(this: HTMLElement) {
      return this;
    },
  });

  function applyFontScale(): void {
    const fontScale = parseInt(settings.getState().textSize, 10) / 100;
    Dimensions.get('window').fontScale = fontScale;
    document.documentElement.style.setProperty('--font-scale', `${fontScale}`);
  }

  function applySize(): void {
    window.frameElement?.parentElement?.setAttribute('data-size', settings.getState().size);
  }

  applySize();
  applyFontScale();
  // react-native-web resets `fontScale` to 1 on each resize. This listener precedes the app's.
  Dimensions.addEventListener('change', applyFontScale);
  settings.subscribe(({ textSize }, previous) => {
    applySize();
    if (textSize !== previous.textSize) window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
