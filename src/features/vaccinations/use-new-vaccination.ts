import { useLocalSearchParams } from 'expo-router';

import { sortNewestFirst } from '@/domain/care-history';
import { vaccinationSchema, type Vaccination } from '@/domain/schemas/vaccination';
import { useRecord, useRecords } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

import { usePendingDoses } from './use-pending-doses';

type RouteParams = { birdId?: string; chickBatchId?: string; previousDoseId?: string };

/** Returns the initial values of a new vaccination, from the route's parameters and the last vet. */
export function useNewVaccination(id: string): Vaccination {
  const { birdId, chickBatchId, previousDoseId } = useLocalSearchParams<RouteParams>();
  const date = useToday();
  const bird = useRecord('birds', birdId);
  const batch = useRecord('chickBatches', chickBatchId);
  const dose = usePendingDoses().find(({ vaccination }) => vaccination.id === previousDoseId);
  const vet = sortNewestFirst(useRecords('vaccinations')).find((record) => record.vet)?.vet;

  const presetValues = dose
    ? {
        previousDoseId,
        vaccine: dose.vaccination.vaccine,
        vaccineName: dose.vaccination.vaccineName,
        birdIds: dose.birdIds,
        chickBatchIds: dose.chickBatchIds,
      }
    : { vaccine: 'mareks', birdIds: bird ? [bird.id] : [], chickBatchIds: batch ? [batch.id] : [] };
  return vaccinationSchema.cast({ id, date, vet, ...presetValues });
}
