import type { StorageService } from '@/services/storage/StorageService';

export type FakeStorageService = StorageService & {
  items: Map<string, string>;
  /** Makes reads or writes reject; null ends the failure. */
  setFailure(operation: 'read' | 'write' | null): void;
};

export function createFakeStorageService(): FakeStorageService {
  const items = new Map<string, string>();
  let failingOperation: 'read' | 'write' | null = null;
  return {
    items,
    setFailure(operation) {
      failingOperation = operation;
    },
    async readItems(keys) {
      if (failingOperation === 'read') throw new Error('Simulated storage read failure');
      return keys.map((key) => items.get(key) ?? null);
    },
    async writeItems(entries) {
      if (failingOperation === 'write') throw new Error('Simulated storage write failure');
      entries.forEach(([key, value]) => items.set(key, value));
    },
  };
}
