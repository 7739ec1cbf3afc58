import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';

/** A viewport of 300 dp, and an input of 60 dp that gains the focus after the layout. */
async function focusInput({ top = 400, coveredHeight = 0 } = {}) {
  const input = { height: 60 };
  const scrollTo = jest.fn();
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  const { result } = await renderHook(() => useScrollToFocusedInput(coveredHeight));
  const scrollProps = result.current;
  scrollProps.onLayout({ nativeEvent: { layout: { height: 300 } } });
  scrollProps.ref.current = { scrollTo };
  scrollProps.innerViewRef.current = {};
  getFocusedInput.mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 0, input.height),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return { input, scrollProps, scrollTo };
}

it('scrolls a covered input above the keyboard', async () => {
  const { scrollTo } = await focusInput();

  expect(scrollTo.mock.calls).toEqual([[{ y: 192 }]]);
});

it('scrolls further under a footer', async () => {
  const { scrollTo } = await focusInput({ coveredHeight: 100 });

  expect(scrollTo.mock.calls).toEqual([[{ y: 292 }]]);
});

it('does not scroll for an input at the top', async () => {
  const { scrollTo } = await focusInput({ top: 20 });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('follows an input that grows', async () => {
  const { input, scrollProps, scrollTo } = await focusInput();
  input.height += 20;

  scrollProps.onContentSizeChange();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 212 });
});

it('does not scroll again when other content changes', async () => {
  const { scrollProps, scrollTo } = await focusInput();

  scrollProps.onContentSizeChange();

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
