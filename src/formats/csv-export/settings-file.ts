import { toMoneyCell } from './cells';
import { createCsvFile, type CsvFile } from './csv-file';
import type { ExportContext } from './export-context';

/** Holds the settings that the keeper has entered. The other files state their own units. */
export function createSettingsFile({ settings }: ExportContext): CsvFile {
  const { shopDozenPriceMinor } = settings;
  const rows = [
    { name: 'Location', value: settings.locationName },
    {
      name: 'Shop price per dozen',
      value: shopDozenPriceMinor === null ? null : toMoneyCell(shopDozenPriceMinor),
    },
    { name: 'Shop price currency', value: settings.shopDozenCurrency },
    { name: 'Evening reminder', value: settings.eveningReminderTime },
  ];
  return createCsvFile(
    'settings.csv',
    rows.filter((row) => row.value !== null),
    { Setting: (row) => row.name, Value: (row) => row.value },
  );
}
