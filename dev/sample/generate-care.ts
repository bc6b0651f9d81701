import { isInCare } from '@/domain/birds';
import { addDays } from '@/domain/dates';
import type { Bird } from '@/domain/schemas/bird';
import { healthEventSchema, type HealthEvent } from '@/domain/schemas/health-event';
import { vaccinationSchema, type Vaccination } from '@/domain/schemas/vaccination';

import { getCyclicItem, listPeriodicDates, type GeneratorContext } from './generator-context';

/** Product names and withdrawal periods are invented. */
const ROUTINE_EVENTS: readonly (Partial<HealthEvent> & { isWholeFlock?: boolean })[] = [
  { condition: 'mites', treatment: 'Cleaned the coop and dusted the perches', isWholeFlock: true },
  {
    condition: 'bumblefoot',
    treatment: 'Soaked and bandaged',
    notes: 'Left foot. Healed in ten days.',
  },
  {
    condition: 'worming',
    treatment: 'In the feed',
    product: 'Sample wormer',
    withdrawalDays: 3,
    isWholeFlock: true,
  },
  { condition: 'other', conditionName: 'Soft shells', treatment: 'Extra oyster shell' },
];

function listIdsInCare(birds: readonly Bird[]): string[] {
  return birds.filter((bird) => isInCare(bird.status)).map((bird) => bird.id);
}

/** Generates routine events, and one whose egg withdrawal includes today. */
export function generateHealthEvents(
  { range, createId }: GeneratorContext,
  birds: readonly Bird[],
): HealthEvent[] {
  const birdIds = listIdsInCare(birds);
  const routineEvents = listPeriodicDates(range, 110, 70).map((date, index) => {
    const { isWholeFlock, ...event } = getCyclicItem(ROUTINE_EVENTS, index);
    return { ...event, date, birdIds: isWholeFlock ? birdIds : [getCyclicItem(birdIds, index)] };
  });
  const currentEvent = {
    date: addDays(range.end, -5),
    condition: 'respiratory',
    birdIds: [getCyclicItem(birdIds, 2)],
    treatment: 'Three days of drops from the vet',
    product: 'Sample drops',
    lastDoseDate: addDays(range.end, -3),
    withdrawalDays: 7,
  };
  return [...routineEvents, currentEvent].map((event) =>
    healthEventSchema.cast({ id: createId(), ...event }),
  );
}

/** Generates a yearly dose for the hens, next due in 20 days, and one dose for a chick batch. */
export function generateVaccinations(
  { range, createId }: GeneratorContext,
  birds: readonly Bird[],
  chickBatch: { id: string; hatchDate: string },
): Vaccination[] {
  const vaccinations: Vaccination[] = [];
  for (const date of listPeriodicDates(range, 365, 345)) {
    vaccinations.push(
      vaccinationSchema.cast({
        id: createId(),
        date,
        vaccine: 'infectiousBronchitis',
        batchNumber: `IB-${date.slice(0, 4)}`,
        vet: 'Riverside Vets',
        birdIds: listIdsInCare(birds),
        nextDoseDate: addDays(date, 365),
        previousDoseId: vaccinations.at(-1)?.id ?? null,
      }),
    );
  }
  const chickDose = {
    id: createId(),
    date: addDays(chickBatch.hatchDate, 1),
    vaccine: 'mareks',
    batchNumber: 'MD-417',
    chickBatchIds: [chickBatch.id],
  };
  return [...vaccinations, vaccinationSchema.cast(chickDose)];
}
