import type { CareRecords } from '@/domain/care-history';
import { birdSchema, type Bird, type BirdHistoryEntry } from '@/domain/schemas/bird';
import { chickBatchSchema, type ChickBatch } from '@/domain/schemas/chicks';
import { healthEventSchema, type HealthEvent } from '@/domain/schemas/health-event';
import { vaccinationSchema, type Vaccination } from '@/domain/schemas/vaccination';

/** Creates a hen with the id `name`, laying in the flock `garden` until the first of `changes`. */
export function createHen(name: string, ...changes: Partial<BirdHistoryEntry>[]): Bird {
  const history = [{}, ...changes].map((change) => ({
    date: null,
    status: 'laying',
    flockId: 'garden',
    ...change,
  }));
  const { status, flockId } = history.at(-1);
  return birdSchema.cast({
    id: name,
    name,
    createdAt: '2026-01-01T00:00:00Z',
    status,
    flockId,
    history,
  });
}

export function createEvent(fields: Partial<HealthEvent> = {}): HealthEvent {
  return healthEventSchema.cast({
    id: 'event',
    date: '2026-06-01',
    condition: 'worming',
    birdIds: ['Maple'],
    ...fields,
  });
}

export function createVaccination(fields: Partial<Vaccination> = {}): Vaccination {
  return vaccinationSchema.cast({
    id: 'first',
    date: '2026-05-01',
    vaccine: 'newcastle',
    birdIds: ['Maple'],
    ...fields,
  });
}

export function createBatch(fields: Partial<ChickBatch> = {}): ChickBatch {
  return chickBatchSchema.cast({
    id: 'batch',
    flockId: 'garden',
    hatchDate: '2026-04-30',
    startCount: 6,
    currentCount: 6,
    status: 'brooding',
    ...fields,
  });
}

export function createCareRecords(records: Partial<CareRecords>): CareRecords {
  return {
    birds: [createHen('Maple'), createHen('Hazel')],
    chickBatches: [],
    healthEvents: [],
    vaccinations: [],
    ...records,
  };
}
