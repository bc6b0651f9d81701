import { createStore } from 'tinybase/store';

import { catchRefusal, type Result } from '@/domain/refusal';
import type { SqlConnection } from '@/services/database';

import { createJsonTables } from './json-tables';
import { prepareDatabase } from './persistence/prepare-database';
import { createRowPersister, type PersisterFactory } from './persistence/row-persister';
import { createSaveQueue } from './persistence/save-queue';
import { createReader, type StoreReader } from './reader';
import { createTransaction, type Transaction } from './transaction';

/** A named, synchronous change. It throws a `Refusal` to reject `input`. */
export type Command<Input, Output> = (transaction: Transaction, input: Input) => Output;

export interface FlockStore extends StoreReader {
  /**
   * Applies `command` in memory at once, all or nothing. A refusal resolves immediately.
   * A success resolves only when the change is on disk, and stays pending while saves fail.
   */
  execute<Input, Output>(command: Command<Input, Output>, input: Input): Promise<Result<Output>>;
  /** Calls `listener` after each change of data or of the save error. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Returns the error of the last save attempt, or null if it succeeded. */
  getSaveError(): Error | null;
  /** Saves now instead of at the next retry. Resolves when every change is on disk. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** Loads the database once. If that fails, closes `connection` and rejects without writing a row. */
export async function openStore(
  connection: SqlConnection,
  createPersister: PersisterFactory,
): Promise<FlockStore> {
  const rows = createStore();
  const persister = createRowPersister(rows, connection, createPersister);
  try {
    await prepareDatabase(connection);
    await persister.loadAllRows();
  } catch (error) {
    await Promise.allSettled([persister.close()]);
    throw error;
  }

  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const saveQueue = createSaveQueue(persister.saveRows, notifyListeners);
  rows.addRowListener(null, null, (_rows, table, rowId) => saveQueue.markDirty(table, rowId));

  const tables = createJsonTables(rows);
  const reader = createReader(tables);
  const transaction = createTransaction(tables, reader);

  return {
    ...reader,
    getSaveError: saveQueue.getError,
    flush: saveQueue.flush,

    async execute(command, input) {
      const result = catchRefusal(() => tables.runTransaction(() => command(transaction, input)));
      if (!result.ok) return result;
      const save = saveQueue.flush();
      notifyListeners();
      await save;
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async close() {
      saveQueue.stop();
      await persister.close();
    },
  };
}
