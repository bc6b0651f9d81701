import { getYear, type LocalDate } from '@/domain/dates';
import type { Bird } from '@/domain/schemas/bird';
import type { Flock } from '@/domain/schemas/flock';
import { EGGS_PER_DOZEN } from '@/domain/shop-comparison';
import { findStarLayer, type YearSummary } from '@/domain/year-summary';
import { formatCount, formatDate, formatNumber } from '@/ui/format';
import type { Stat } from '@/ui/stat-row';

import { formatCostPerEgg } from '../money/cost-text';

/** Everything that the artwork prints or draws. */
export interface CardContent {
  year: number;
  title: string;
  subtitle: string;
  total: Stat;
  stats: Stat[];
  footnote: string;
  weeklyEggCounts: readonly number[];
  birdCount: number;
}

function getBirdStat(birds: readonly Bird[]): Stat {
  const areAllHens = birds.every((bird) => bird.species === 'chicken' && bird.status !== 'rooster');
  const noun = areAllHens ? 'hen' : 'bird';
  return { value: formatNumber(birds.length), label: birds.length === 1 ? noun : `${noun}s` };
}

function getFootnote(summary: YearSummary): string {
  const starLayer = findStarLayer(summary);
  if (starLayer) {
    return `Star layer: ${starLayer.name}, with ${formatCount(starLayer.eggCount, 'egg')}`;
  }
  const dozenCount = Math.floor(summary.eggCount / EGGS_PER_DOZEN);
  if (dozenCount === 0) return 'Every egg counts';
  return `Enough to fill ${formatCount(dozenCount, 'box', 'boxes')} of a dozen`;
}

/** `flocks` are those that `summary` covers. Returns null for a year without eggs. */
export function createCardContent(
  summary: YearSummary,
  flocks: readonly Flock[],
  today: LocalDate,
): CardContent | null {
  const { year, eggCount, bestDay, birdsInCare, weeklyEggCounts } = summary;
  if (!bestDay) return null;
  const singleFlock = flocks.length === 1 ? flocks[0] : undefined;
  return {
    year,
    title: singleFlock?.name ?? 'Our flocks',
    subtitle: year === getYear(today) ? `${year} in eggs, so far` : `${year} in eggs`,
    total: { value: formatNumber(eggCount), label: eggCount === 1 ? 'egg laid' : 'eggs laid' },
    stats: [
      getBirdStat(birdsInCare),
      {
        value: formatCount(bestDay.eggCount, 'egg'),
        label: `best day, ${formatDate(bestDay.date, 'dayMonth')}`,
      },
      {
        value: formatCostPerEgg(summary.feedCostPerEgg, summary.currency),
        label: 'feed cost per egg',
      },
    ],
    footnote: getFootnote(summary),
    weeklyEggCounts,
    birdCount: birdsInCare.length,
  };
}

/** Returns the card's text equivalent. */
export function describeCard({ title, subtitle, total, stats, footnote }: CardContent): string {
  const figures = [total, ...stats].map(({ value, label }) => `${label}: ${value}`);
  return [title, subtitle, ...figures, footnote].join('; ');
}
