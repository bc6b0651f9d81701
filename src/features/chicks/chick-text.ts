import { formatAge } from '@/domain/age';
import { CHICK_LABELS } from '@/domain/chicks';
import type { LocalDate } from '@/domain/dates';
import { countDaysToHatch, getHatchRate } from '@/domain/incubation';
import type { ChickBatch, Incubation } from '@/domain/schemas/chicks';
import { SPECIES_LABELS } from '@/domain/schemas/fields';
import { formatCount, formatDate, formatPercentage } from '@/ui/format';

/** Formats "4 chicks" or "1 duckling". */
export function formatBatchTitle({ currentCount, species }: ChickBatch): string {
  return formatCount(currentCount, CHICK_LABELS[species].toLowerCase());
}

export function formatBatchAge({ hatchDate }: ChickBatch, date: LocalDate): string {
  if (date < hatchDate) return 'Before hatching';
  return date === hatchDate ? 'Just hatched' : `${formatAge(hatchDate, date)} old`;
}

export function formatBatchStatus(batch: ChickBatch, today: LocalDate): string {
  if (batch.status === 'brooding') return formatBatchAge(batch, today);
  return batch.graduatedAt ? `Graduated ${formatDate(batch.graduatedAt)}` : 'Graduated';
}

/** Formats "6 duck eggs". */
export function formatIncubationTitle({ eggCount, species }: Incubation): string {
  return formatCount(eggCount, `${SPECIES_LABELS[species].toLowerCase()} egg`);
}

/** Formats the expected hatch date relative to `today`, as "in 3 days" or "1 day ago". */
export function formatCountdown(incubation: Incubation, today: LocalDate): string {
  const dayCount = countDaysToHatch(incubation, today);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} ago`;
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}

export function formatIncubationStatus(incubation: Incubation, today: LocalDate): string {
  return incubation.endedOn === null
    ? `Due ${formatCountdown(incubation, today)}`
    : `${formatPercentage(getHatchRate(incubation))} hatch rate`;
}
