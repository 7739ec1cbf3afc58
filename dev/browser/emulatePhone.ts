import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

import type { SettingsStore } from '../createSettingsStore';

/** react-native-web drops `maxFontSizeMultiplier`; this passes it on to phone.css. */
function emulateMaxFontScale(): void {
  // In react-native-web, `Text` is the object that `forwardRef` returns.
  const component = Text as unknown as { render: ForwardRefRenderFunction<Text, TextProps> };
  const renderText = component.render;
  component.render = (props, ref) => {
    const maxFontScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const style = { '--max-font-scale': maxFontScale?.toString() } as TextStyle;
    return renderText({ ...props, style: [props.style, style] }, ref);
  };
}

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

  emulateMaxFontScale();
  applySize();
  applyFontScale();
  // react-native-web resets `fontScale` to 1 on each resize. This listener precedes the app's.
  Dimensions.addEventListener('change', applyFontScale);
  settings.subscribe(({ textSize }, previous) => {
    applySize();
    if (textSize !== previous.textSize) window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
