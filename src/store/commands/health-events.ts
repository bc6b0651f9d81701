import type { HealthEvent } from '@/domain/schemas/health-event';

import type { Transaction } from '../transaction';
import { applyBirdSelection, refuseEmptySelection } from './bird-selection';
import { putValidRecord } from './records';

/** Creates or replaces the event `input.id`. An event stored without birds may stay without. */
export function saveHealthEvent(
  transaction: Transaction,
  input: Pick<HealthEvent, 'id'> & Partial<HealthEvent>,
): HealthEvent {
  const storedEvent = transaction.getRecord('healthEvents', input.id);
  const event = putValidRecord(transaction, 'healthEvents', input);
  const requiresBirds = !storedEvent || storedEvent.birdIds.length > 0;
  if (requiresBirds && event.birdIds.length === 0) refuseEmptySelection(transaction);
  applyBirdSelection(transaction, event, storedEvent);
  return event;
}

export function deleteHealthEvent(transaction: Transaction, id: string): void {
  transaction.deleteRecord('healthEvents', id);
}
