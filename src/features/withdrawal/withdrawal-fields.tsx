import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { healthEventSchema, type HealthEvent } from '@/domain/schemas/health-event';
import { getWithdrawalPeriod, type DoseSchedule } from '@/domain/withdrawal';
import { DateField } from '@/ui/form/date-field';
import { NumberField } from '@/ui/form/number-field';
import { SwitchRow } from '@/ui/form/switch-row';
import { formatDate } from '@/ui/format';
import { Notice } from '@/ui/notice';

import { formatWithdrawalEnd } from './withdrawal-text';

const SCHEDULE_FIELDS = ['date', 'lastDoseDate', 'isStillTreating', 'withdrawalDays'] as const;
const scheduleSchema = healthEventSchema.pick(SCHEDULE_FIELDS);

function WithdrawalPreview({ schedule }: { schedule: DoseSchedule }): ReactNode {
  const period = scheduleSchema.isValidSync(schedule) && getWithdrawalPeriod(schedule);
  if (!period) return null;
  return (
    <Notice
      tone="warning"
      title={`Discard eggs laid from ${formatDate(period.start)} ${formatWithdrawalEnd(period.end)}`}
      message={
        schedule.withdrawalDays === 0
          ? 'This still covers the days of dosing. If the label allows those eggs, leave the days blank.'
          : undefined
      }
    />
  );
}

/** `withdrawalDays` has no default, placeholder or suggestion: only a label or a vet can give it. */
export function WithdrawalFields({ control }: { control: Control<HealthEvent> }): ReactNode {
  const { field: stillTreatingField } = useController({ control, name: 'isStillTreating' });
  const [date, lastDoseDate, isStillTreating, withdrawalDays] = useWatch({
    control,
    name: SCHEDULE_FIELDS,
  });
  return (
    <>
      <SwitchRow
        label="Still treating"
        hint={isStillTreating ? 'Turn this off after the final dose.' : undefined}
        value={isStillTreating}
        onChange={stillTreatingField.onChange}
      />
      {!isStillTreating && (
        <DateField
          control={control}
          name="lastDoseDate"
          label="Last dose"
          placeholder={`${formatDate(date, 'dayMonthYear')} (the same day)`}
          isOptional
          allowsFuture
        />
      )}
      <NumberField
        control={control}
        name="withdrawalDays"
        label="Withdrawal days"
        hint="For eggs, from the label or your vet. Left blank, there is no warning to discard them."
      />
      <WithdrawalPreview schedule={{ date, lastDoseDate, isStillTreating, withdrawalDays }} />
    </>
  );
}
