import { BIRD_STATUS_LABELS, type BirdHistoryEntry } from '@/domain/schemas/bird';
import type { Flock } from '@/domain/schemas/flock';
import { joinDetails } from '@/ui/format';

/** Formats "Arrived · Laying", "Broody" or "Moved to Orchard". The arrival has no `previousEntry`. */
export function describeHistoryEntry(
  { date, status, flockId }: BirdHistoryEntry,
  previousEntry: BirdHistoryEntry | undefined,
  flocks: readonly Flock[],
): string {
  const parts: string[] = [];
  if (!previousEntry) {
    parts.push(date === null ? 'Already here' : 'Arrived');
  } else if (flockId !== previousEntry.flockId) {
    const flockName = flocks.find((flock) => flock.id === flockId)?.name;
    parts.push(`Moved to ${flockName ?? 'a flock since deleted'}`);
  }
  if (status !== previousEntry?.status) parts.push(BIRD_STATUS_LABELS[status]);
  return joinDetails(parts);
}
