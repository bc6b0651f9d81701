import Syringe from 'lucide-react-native/icons/syringe';

import type { LocalDate } from '@/domain/dates';
import { isDoseDue, type PendingDose } from '@/domain/doses';
import { getVaccineLabel, type Vaccination } from '@/domain/schemas/vaccination';
import { formatDate, joinDetails } from '@/ui/format';

import type { CareSummary } from '../health/care-entry';

function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  if (dueDate === today) return 'due today';
  return `${dueDate < today ? 'overdue since' : 'due'} ${formatDate(dueDate)}`;
}

/** Formats "Newcastle dose due 12 Jan". */
export function describeDose({ vaccination, dueDate }: PendingDose, today: LocalDate): string {
  return `${getVaccineLabel(vaccination)} dose ${formatDueDate(dueDate, today)}`;
}

export function summarizeVaccination(
  vaccination: Vaccination,
  pendingDoses: readonly PendingDose[],
  today: LocalDate,
): CareSummary {
  const { id, date, batchNumber, vet } = vaccination;
  const pendingDose = pendingDoses.find((dose) => dose.vaccination.id === id);
  return {
    editorPath: `/vaccination/${id}`,
    title: getVaccineLabel(vaccination),
    date,
    icon: Syringe,
    detail: joinDetails([batchNumber && `Batch ${batchNumber}`, vet]),
    status: pendingDose && {
      label: `Next dose ${formatDueDate(pendingDose.dueDate, today)}`,
      tone: isDoseDue(pendingDose, today) ? 'warning' : 'success',
    },
  };
}
