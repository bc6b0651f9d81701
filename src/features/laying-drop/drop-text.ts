import { DROP_WINDOW_DAYS, type LayingDrop } from '@/domain/laying/drop';
import { formatNumber } from '@/ui/format';

import { formatEggsPerDay } from '../charts/chart-text';

export function describeDrop({ recentEggsPerDay, baselineEggsPerDay }: LayingDrop): string {
  const recentRate = formatEggsPerDay(recentEggsPerDay);
  const baselineRate = formatNumber(baselineEggsPerDay, 1);
  return `Down to ${recentRate} in the last ${DROP_WINDOW_DAYS} days, from ${baselineRate} in the ${DROP_WINDOW_DAYS} before.`;
}
