import type { FileService } from '@/services/files';
import type { FlockStore } from '@/store/open-store';

/** All that the operations in this directory depend on. They import neither React nor Expo. */
export interface BackupContext {
  store: FlockStore;
  files: FileService;
}

const lastOperations = new WeakMap<FlockStore, Promise<unknown>>();

/** Runs `operation` after earlier ones, so that a cleanup never deletes what a restore is using. */
export function runExclusively(store: FlockStore, operation: () => Promise<void>): Promise<void> {
  const result = Promise.allSettled([lastOperations.get(store)]).then(operation);
  lastOperations.set(store, result);
  return result;
}
