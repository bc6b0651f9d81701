import type { BagForecast } from '@/domain/feed-forecast';
import { formatCount } from '@/ui/format';

export function describeRemainingDays({ remainingDays }: BagForecast): string {
  return remainingDays === 0 ? 'Due to run out' : `About ${formatCount(remainingDays, 'day')} left`;
}

export function describeSample({ sampleSize }: BagForecast): string {
  return sampleSize === 1 ? 'Going by your last bag' : `Going by your last ${sampleSize} bags`;
}
