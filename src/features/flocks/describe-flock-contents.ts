import type { RecordTable } from '@/domain/dataset';
import { countEggs } from '@/domain/eggs';
import { joinWithAnd } from '@/domain/text';
import { listFlockRecords } from '@/store/flock-records';
import type { StoreReader } from '@/store/reader';
import { formatCount } from '@/ui/format';

/**
 * Formats what a flock holds, as "4 birds and 2 feed bags", or returns null if it is empty.
 * Automatic weather is left out, because every flock receives the same entries.
 */
export function describeFlockContents(reader: StoreReader, flockId: string): string | null {
  const eggDays = reader.listDays('eggDays', { flockId });
  const eggs = formatCount(countEggs(eggDays), 'egg');
  const manualWeatherDays = reader
    .listDays('weatherDays', { flockId })
    .filter((day) => day.source === 'manual');

  function countRecords(table: RecordTable): number {
    return listFlockRecords(reader, table, flockId).length;
  }

  const contents: [count: number, singular: string, plural?: string][] = [
    [countRecords('birds'), 'bird'],
    [eggDays.length, `day with ${eggs}`, `days with ${eggs}`],
    [countRecords('chickBatches'), 'chick batch', 'chick batches'],
    [countRecords('incubations'), 'incubation'],
    [countRecords('feedBags'), 'feed bag'],
    [countRecords('expenses'), 'expense'],
    [countRecords('eggTransfers'), 'sale or gift', 'sales or gifts'],
    [countRecords('awayPeriods'), 'time away', 'times away'],
    [manualWeatherDays.length, 'weather entry', 'weather entries'],
  ];
  const phrases = contents.filter(([count]) => count > 0).map((content) => formatCount(...content));
  return phrases.length > 0 ? joinWithAnd(phrases) : null;
}
