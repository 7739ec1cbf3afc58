import { delay } from 'es-toolkit';

import {
  createNativeUncaughtErrorService,
  LISTENER_TIMEOUT_MS,
} from '@/services/uncaughtErrors/createNativeUncaughtErrorService';

const ERROR = new Error('Thrown in a timer');
const defaultHandler = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  ErrorUtils.setGlobalHandler(defaultHandler.mockClear());
});

function throwFatalError(listener: (error: unknown) => Promise<void>) {
  createNativeUncaughtErrorService().watchErrors(listener);
  ErrorUtils.getGlobalHandler()(ERROR, true);
}

it.each([
  { listenerMs: 50, expectedDelayMs: 50 },
  { listenerMs: 60_000, expectedDelayMs: LISTENER_TIMEOUT_MS },
])(
  'forwards an error after $expectedDelayMs ms when the listener takes $listenerMs ms',
  async ({ listenerMs, expectedDelayMs }) => {
    throwFatalError(() => delay(listenerMs));

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(defaultHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(defaultHandler.mock.calls).toEqual([[ERROR, true]]);
  },
);

it('passes the error to the listener', () => {
  const listener = jest.fn().mockResolvedValue(undefined);

  throwFatalError(listener);

  expect(listener).toHaveBeenCalledWith(ERROR);
});

it('restores the default handler on unsubscribe', () => {
  const unsubscribe = createNativeUncaughtErrorService().watchErrors(jest.fn());

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
