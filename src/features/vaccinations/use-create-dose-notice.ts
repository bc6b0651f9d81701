import Syringe from 'lucide-react-native/icons/syringe';

import { hasRecipients, type PendingDose } from '@/domain/doses';
import { setNextDoseDate } from '@/store/commands/vaccinations';
import type { NoticeProps } from '@/ui/notice';
import { createUndoToast, useToast } from '@/ui/toast';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { useRunCommand } from '../common/use-run-command';
import { describeRecipients } from '../health/recipient-text';
import { useCareRecords } from '../health/use-care-records';
import { describeDose } from './vaccination-summary';

/** Returns a function that builds the notice of a pending dose, with its actions. */
export function useCreateDoseNotice({ canSkip = true } = {}): (dose: PendingDose) => NoticeProps {
  const openScreen = useOpenScreen();
  const runCommand = useRunCommand();
  const showToast = useToast();
  const today = useToday();
  const records = useCareRecords();

  async function skipDose({ vaccination: { id }, dueDate }: PendingDose): Promise<void> {
    const result = await runCommand(setNextDoseDate, { id, nextDoseDate: null });
    const undoSkip = (): unknown => runCommand(setNextDoseDate, { id, nextDoseDate: dueDate });
    if (result.ok) showToast(createUndoToast('Dose skipped', undoSkip));
  }

  return (dose) => {
    const skipAction = { label: 'Skip', onPress: () => skipDose(dose) };
    const recordAction = {
      label: 'Record this dose',
      onPress: () => openScreen(`/vaccination/new?previousDoseId=${dose.vaccination.id}`),
    };
    return {
      icon: Syringe,
      title: describeDose(dose, today),
      message: hasRecipients(dose) ? describeRecipients(dose, records) : undefined,
      actions: canSkip ? [skipAction, recordAction] : [recordAction],
    };
  };
}
