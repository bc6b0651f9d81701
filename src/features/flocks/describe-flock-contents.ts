import type { RecordTable } from '@/domain/dataset';
import { joinWithAnd } from '@/domain/text';
import { listFlockRecords } from '@/store/flock-records';
import type { StoreReader } from '@/store/reader';
import { formatCount, formatDate } from '@/ui/format';

/**
 * Formats what a flock holds, as "4 birds and 2 feed bags", or returns null if it is empty.
 * Automatic weather is left out, because every flock receives the same entries.
 */
export function describeFlockContents(reader: StoreReader, flockId: string): string | null {
  // Counting the eggs would decode every month.
  const firstEggDate = reader.getFirstDate('eggDays', flockId);
  const manualWeatherDays = reader
    .listDays('weatherDays', { flockId })
    .filter((day) => day.source === 'manual');

  function countRecords(table: RecordTable): number {
    return listFlockRecords(reader, table, flockId).length;
  }

  const contents: [count: number, singular: string, plural?: string][] = [
    [countRecords('birds'), 'bird'],
    [countRecords('chickBatches'), 'chick batch', 'chick batches'],
    [countRecords('incubations'), 'incubation'],
    [countRecords('feedBags'), 'feed bag'],
    [countRecords('expenses'), 'expense'],
    [countRecords('eggTransfers'), 'sale or gift', 'sales or gifts'],
    [countRecords('awayPeriods'), 'time away', 'times away'],
    [manualWeatherDays.length, 'weather entry', 'weather entries'],
  ];
  const phrases = contents.filter(([count]) => count > 0).map((content) => formatCount(...content));
  if (firstEggDate) phrases.push(`the egg log since ${formatDate(firstEggDate, 'dayMonthYear')}`);
  return phrases.length > 0 ? joinWithAnd(phrases) : null;
}
