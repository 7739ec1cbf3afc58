import { withTimeout } from 'es-toolkit';

import { SECOND_MS } from '@/lib/time';

import type { UncaughtErrorService } from './UncaughtErrorService';

export const LISTENER_TIMEOUT_MS = SECOND_MS;

export function createNativeUncaughtErrorService(): UncaughtErrorService {
  return {
    watchErrors(listener) {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        const forwardError = (): void => previousHandler(error, isFatal);
        withTimeout(() => listener(error), LISTENER_TIMEOUT_MS).then(forwardError, forwardError);
      });
      return () => ErrorUtils.setGlobalHandler(previousHandler);
    },
  };
}
