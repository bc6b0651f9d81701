import type { ReactNode } from 'react';

import { sumBy } from '@/domain/collections';
import { isEmptyPlan, type ImportPlan } from '@/domain/import/import-plan';
import { DEFAULT_CONFLICT_POLICY, type ConflictPolicy } from '@/domain/import/plan-egg-import';
import { Card } from '@/ui/card';
import { formatCount, formatDate } from '@/ui/format';
import { toOptions } from '@/ui/options';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import type { EggImportOptions, EggImportPreview } from './prepare-import';
import { SummaryLine } from './summary-line';
import type { PreviewProps } from './use-import';

const POLICY_OPTIONS = toOptions<ConflictPolicy>({ keep: 'Keep', replace: 'Replace', add: 'Add' });

const POLICY_HINTS: Record<ConflictPolicy, string> = {
  keep: 'Your own counts stay as they are.',
  replace: 'The file’s counts and credits replace yours.',
  add: 'The file’s eggs are added to yours.',
};

function describeEffect(plan: ImportPlan): string {
  if (isEmptyPlan(plan)) return 'Nothing will change.';
  const difference = sumBy(
    plan.dayChanges,
    ({ before, after }) => after.total - (before?.total ?? 0),
  );
  if (difference === 0) return 'Your egg total stays the same.';
  return `In all, your records ${difference > 0 ? 'gain' : 'lose'} ${formatCount(Math.abs(difference), 'egg')}.`;
}

export function ConflictCard({
  preview: { conflictCount, overflowDates, plan, status },
  options: { conflictPolicy = DEFAULT_CONFLICT_POLICY },
  onChange,
}: PreviewProps<EggImportOptions, EggImportPreview>): ReactNode {
  if (conflictCount === 0 || status !== 'ready') return null;
  return (
    <Card title={`${formatCount(conflictCount, 'day')} already logged`}>
      <SegmentedControl
        label="Days already logged"
        options={POLICY_OPTIONS}
        value={conflictPolicy}
        onChange={(policy) => onChange({ conflictPolicy: policy })}
      />
      <Text variant="caption">{`${POLICY_HINTS[conflictPolicy]} ${describeEffect(plan)}`}</Text>
      <SummaryLine
        label="Left unchanged, as a day holds at most 9,999 eggs"
        items={overflowDates.map((date) => formatDate(date))}
      />
    </Card>
  );
}
