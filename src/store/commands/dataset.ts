import { DAY_TABLES, RECORD_TABLES, type Dataset } from '@/domain/dataset';

import type { Transaction } from '../transaction';

/** Replaces every record and setting with the validated `dataset`. Device state is unchanged. */
export function replaceDataset(transaction: Transaction, dataset: Dataset): void {
  for (const table of RECORD_TABLES) {
    transaction.clearTable(table);
    for (const record of dataset[table]) transaction.putRecord(table, record);
  }
  for (const table of DAY_TABLES) {
    transaction.clearTable(table);
    transaction.putDays(table, dataset[table]);
  }
  transaction.putSettings(dataset.settings);
}
