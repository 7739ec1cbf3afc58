import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

function emitKeyboardEvent(eventName: string) {
  return act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));
}

it('returns the height of the open keyboard', async () => {
  const { result } = await renderHook(useKeyboardHeight);

  await emitKeyboardEvent('keyboardDidShow');

  expect(result.current).toBe(300);
});

it('returns 0 after the keyboard closes', async () => {
  const { result } = await renderHook(useKeyboardHeight);
  await emitKeyboardEvent('keyboardDidShow');

  await emitKeyboardEvent('keyboardDidHide');

  expect(result.current).toBe(0);
});
