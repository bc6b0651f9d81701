import type { RowIdsByTable } from './row-persister';

const RETRY_DELAY_MS = 2_000;

interface SaveQueue {
  markDirty(table: string, rowId: string): void;
  /** Starts a save now. Resolves when every row marked so far is on disk, after any retries. */
  flush(): Promise<void>;
  /** Returns the error of the last save attempt, or null if it succeeded. */
  getError(): Error | null;
  /** Cancels retries. */
  stop(): void;
}

/** Saves dirty rows one batch at a time. A row stays dirty until a save that includes it succeeds. */
export function createSaveQueue(
  saveRows: (rowIdsByTable: RowIdsByTable) => Promise<void>,
  onErrorChange: () => void,
): SaveQueue {
  let dirtyRows: RowIdsByTable = new Map();
  const flushResolvers: (() => void)[] = [];
  let lastError: Error | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSaving = false;
  let isStopped = false;

  function markDirty(table: string, rowId: string): void {
    dirtyRows.set(table, (dirtyRows.get(table) ?? new Set<string>()).add(rowId));
  }

  function setError(error: Error | null): void {
    if (error === lastError) return;
    lastError = error;
    onErrorChange();
  }

  async function saveBatch(): Promise<void> {
    const batch = dirtyRows;
    const resolverCount = flushResolvers.length;
    dirtyRows = new Map();
    try {
      if (batch.size > 0) await saveRows(batch);
    } catch (error) {
      batch.forEach((rowIds, table) => rowIds.forEach((rowId) => markDirty(table, rowId)));
      throw error;
    }
    setError(null);
    flushResolvers.splice(0, resolverCount).forEach((resolve) => resolve());
  }

  async function drainQueue(): Promise<void> {
    if (isSaving || isStopped) return;
    isSaving = true;
    clearTimeout(retryTimer);
    try {
      while (flushResolvers.length > 0) await saveBatch();
    } catch (error) {
      setError(error instanceof Error ? error : new Error(String(error)));
      if (!isStopped) retryTimer = setTimeout(drainQueue, RETRY_DELAY_MS);
    } finally {
      isSaving = false;
    }
  }

  return {
    markDirty,
    getError: () => lastError,

    flush: () =>
      new Promise((resolve) => {
        flushResolvers.push(resolve);
        void drainQueue();
      }),

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
