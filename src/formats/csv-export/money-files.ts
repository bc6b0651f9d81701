import { EXPENSE_CATEGORY_LABELS, TRANSFER_KIND_LABELS } from '@/domain/schemas/money';

import { toMoneyCell, toWeightCell } from './cells';
import { createCsvFile, type CsvFile } from './csv-file';
import type { ExportContext } from './export-context';

export function createFeedFile({ feedBags, flockNames, settings }: ExportContext): CsvFile {
  const { weightUnit } = settings;
  return createCsvFile('feed.csv', feedBags, {
    Opened: (bag) => bag.openedOn,
    Finished: (bag) => bag.finishedOn,
    Flock: (bag) => flockNames.get(bag.flockId),
    Brand: (bag) => bag.brand,
    Type: (bag) => bag.type,
    [`Weight (${weightUnit})`]: (bag) => toWeightCell(bag.weightKg, weightUnit),
    Price: (bag) => toMoneyCell(bag.priceMinor),
    Currency: (bag) => bag.currency,
  });
}

export function createExpenseFile({ expenses, flockNames }: ExportContext): CsvFile {
  return createCsvFile('expenses.csv', expenses, {
    Date: (expense) => expense.date,
    Flock: (expense) => flockNames.get(expense.flockId),
    Category: (expense) => EXPENSE_CATEGORY_LABELS[expense.category],
    Description: (expense) => expense.description,
    Amount: (expense) => toMoneyCell(expense.amountMinor),
    Currency: (expense) => expense.currency,
  });
}

export function createTransferFile({ eggTransfers, flockNames }: ExportContext): CsvFile {
  return createCsvFile('sales-and-gifts.csv', eggTransfers, {
    Date: (transfer) => transfer.date,
    Flock: (transfer) => flockNames.get(transfer.flockId),
    Kind: (transfer) => TRANSFER_KIND_LABELS[transfer.kind],
    Eggs: (transfer) => transfer.eggCount,
    To: (transfer) => transfer.recipient,
    Amount: (transfer) => toMoneyCell(transfer.amountMinor),
    Currency: (transfer) => transfer.currency,
  });
}
