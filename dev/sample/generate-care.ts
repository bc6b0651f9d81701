import { addDays, type LocalDate } from '@/domain/dates';
import { isInFlockOn } from '@/domain/flock-membership';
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

function listIdsInCare(birds: readonly Bird[], date: LocalDate): string[] {
  return birds.filter((bird) => isInFlockOn(bird, bird.flockId, date)).map((bird) => bird.id);
}

/** Generates routine events, one that is still being treated, and one whose egg withdrawal includes today. */
export function generateHealthEvents(
  { range, createId }: GeneratorContext,
  birds: readonly Bird[],
): HealthEvent[] {
  const routineEvents = listPeriodicDates(range, 110, 70).map((date, index) => {
    const birdIds = listIdsInCare(birds, date);
    const { isWholeFlock, ...event } = getCyclicItem(ROUTINE_EVENTS, index);
    return { ...event, date, birdIds: isWholeFlock ? birdIds : [getCyclicItem(birdIds, index)] };
  });
  const currentEvent = {
    date: addDays(range.end, -5),
    condition: 'respiratory',
    birdIds: [getCyclicItem(birds, 2).id],
    treatment: 'Three days of drops from the vet',
    product: 'Sample drops',
    lastDoseDate: addDays(range.end, -3),
    withdrawalDays: 7,
  };
  const ongoingEvent = {
    date: addDays(range.end, -8),
    condition: 'injury',
    birdIds: [getCyclicItem(birds, 1).id],
    treatment: 'Bathing a pecked comb in salt water',
    isStillTreating: true,
  };
  return [...routineEvents, ongoingEvent, currentEvent].map((event) =>
    healthEventSchema.cast({ id: createId(), ...event }),
  );
}

/** Generates a dose on arrival, a yearly one that is next due in 20 days, and one for `chickBatch`. */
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
        birdIds: listIdsInCare(birds, date),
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
  const arrivalDose = {
    id: createId(),
    date: range.start,
    vaccine: 'other',
    vaccineName: 'Salmonella',
    birdIds: listIdsInCare(birds, range.start),
  };
  return [...vaccinations, vaccinationSchema.cast(chickDose), vaccinationSchema.cast(arrivalDose)];
}
