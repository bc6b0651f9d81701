import { countUncredited } from '@/domain/eggs';
import type { EggDay } from '@/domain/schemas/egg-day';

import { createCsvFile, createExpandedCsvFile, type CsvFile } from './csv-file';
import type { ExportContext } from './export-context';

interface EggRow {
  day: EggDay;
  /** Null for the day's uncredited eggs. */
  birdId: string | null;
  eggCount: number;
}

/** The rows of a day add up to its total. A logged 0 has one row, unlike a day with no entry. */
function listEggRows(day: EggDay): EggRow[] {
  const creditRows = Object.entries(day.credits).map(([birdId, eggCount]) => ({
    day,
    birdId,
    eggCount,
  }));
  const uncreditedCount = countUncredited(day);
  if (uncreditedCount === 0 && creditRows.length > 0) return creditRows;
  return [...creditRows, { day, birdId: null, eggCount: uncreditedCount }];
}

export function createEggFile({ eggDays, flockNames, birdNames }: ExportContext): CsvFile {
  return createExpandedCsvFile('eggs.csv', eggDays, listEggRows, {
    Date: (row) => row.day.date,
    Flock: (row) => flockNames.get(row.day.flockId),
    Hen: (row) => birdNames.get(row.birdId),
    Eggs: (row) => row.eggCount,
    'Spread from': (row) => row.day.spreadFrom,
  });
}

export function createAwayFile({ awayPeriods, flockNames }: ExportContext): CsvFile {
  return createCsvFile('days-away.csv', awayPeriods, {
    'First day': (period) => period.start,
    'Last day': (period) => period.end,
    Flock: (period) => flockNames.get(period.flockId),
  });
}
