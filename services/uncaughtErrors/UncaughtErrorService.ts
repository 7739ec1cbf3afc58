import type { Unsubscribe } from '@/types/subscription';

export type UncaughtErrorService = {
  /**
   * Reports errors that no error boundary catches, such as those of event handlers and timers.
   * The promise of `listener` briefly delays the system's handling, which may end the process.
   */
  watchErrors(listener: (error: unknown) => Promise<void>): Unsubscribe;
};
