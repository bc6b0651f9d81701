import { groupBy } from '../collections';
import { addDays, toInstant, type LocalDate } from '../dates';
import { listPendingDoses, type DoseRecords } from '../doses';
import { getExpectedHatchDate, getLockdownDate, listActiveIncubations } from '../incubation';
import type { Bird } from '../schemas/bird';
import type { Incubation } from '../schemas/chicks';
import { SPECIES_LABELS } from '../schemas/fields';
import { getVaccineLabel } from '../schemas/vaccination';
import { joinWithAnd } from '../text';
import { isWithdrawalActive, listWithdrawals, type WithdrawalRecords } from '../withdrawal';
import type { Reminder, ReminderTarget } from './reminder';

export const MORNING_REMINDER_TIME = '09:00';

const MAX_NAMED_BIRDS = 3;

function getMorningTimestamp(date: LocalDate): number {
  return toInstant(date, MORNING_REMINDER_TIME).getTime();
}

/** Formats " for Hazel and Dot" or " for 6 birds". Returns an empty string for no `birds`. */
function formatBirdSuffix(birds: readonly Bird[]): string {
  if (birds.length === 0) return '';
  if (birds.length > MAX_NAMED_BIRDS) return ` for ${birds.length} birds`;
  return ` for ${joinWithAnd(birds.map((bird) => bird.name))}`;
}

export function listDoseReminders(records: DoseRecords): Reminder[] {
  return listPendingDoses(records).map(({ vaccination, dueDate, birdIds }) => {
    const birds = records.birds.filter((bird) => birdIds.includes(bird.id));
    return {
      id: `dose.${vaccination.id}`,
      title: `${getVaccineLabel(vaccination)} vaccine due today`,
      body: `The next dose is due${formatBirdSuffix(birds)}.`,
      triggerAt: getMorningTimestamp(dueDate),
      target: { kind: 'record', table: 'vaccinations', id: vaccination.id },
    };
  });
}

/** Lists one reminder for each day on which withdrawals end, on the morning after it. */
export function listWithdrawalReminders(records: WithdrawalRecords, today: LocalDate): Reminder[] {
  const withdrawals = listWithdrawals(records, addDays(today, -1));
  return [...groupBy(withdrawals, ({ end }) => end)].flatMap(([end, candidates]) => {
    if (end === null) return [];
    const endingWithdrawals = candidates.filter((candidate) => isWithdrawalActive(candidate, end));
    const [firstWithdrawal] = endingWithdrawals;
    if (!firstWithdrawal) return [];
    const birds = endingWithdrawals.flatMap(({ bird }) => bird ?? []);
    return {
      id: `withdrawal.${end}`,
      title: `Egg withdrawal is over${formatBirdSuffix(birds)}`,
      body: 'Yesterday was the last day of the period you entered.',
      triggerAt: getMorningTimestamp(addDays(end, 1)),
      target: { kind: 'record', table: 'healthEvents', id: firstWithdrawal.eventId },
    };
  });
}

export function listIncubationReminders(incubations: readonly Incubation[]): Reminder[] {
  return listActiveIncubations(incubations).flatMap((incubation) => {
    const eggsLabel = `${SPECIES_LABELS[incubation.species].toLowerCase()} eggs`;
    const target: ReminderTarget = { kind: 'record', table: 'incubations', id: incubation.id };
    return [
      {
        id: `lockdown.${incubation.id}`,
        title: `Lockdown for your ${eggsLabel}`,
        body: 'Stop turning them today and leave them undisturbed.',
        triggerAt: getMorningTimestamp(getLockdownDate(incubation)),
        target,
      },
      {
        id: `hatch.${incubation.id}`,
        title: `Your ${eggsLabel} are due to hatch`,
        body: 'When they have finished, record how many hatched.',
        triggerAt: getMorningTimestamp(getExpectedHatchDate(incubation)),
        target,
      },
    ];
  });
}
