import { createBufferedEmitter } from '@/lib/createBufferedEmitter';
import type { UncaughtErrorService } from '@/services/uncaughtErrors/UncaughtErrorService';

export type FakeUncaughtErrorService = UncaughtErrorService & { emitError(error: unknown): void };

export function createFakeUncaughtErrorService(): FakeUncaughtErrorService {
  const errors = createBufferedEmitter<unknown>();
  return { emitError: errors.emit, watchErrors: errors.subscribe };
}
