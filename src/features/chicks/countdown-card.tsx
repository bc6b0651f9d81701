import type { ReactNode } from 'react';

import { getOffspringBreed } from '@/domain/chicks';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { getIncubationStage } from '@/domain/incubation';
import type { Incubation } from '@/domain/schemas/chicks';
import { Card } from '@/ui/card';
import { formatNumber, joinDetails } from '@/ui/format';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { formatIncubationStatus } from './chick-text';
import { IncubationRing } from './incubation-ring';

function formatProgress(incubation: Incubation, today: LocalDate): string {
  const { setOn, incubationDays, eggCount, hatchedCount } = incubation;
  if (hatchedCount !== null) {
    return `${formatNumber(hatchedCount)} of ${formatNumber(eggCount)} hatched`;
  }
  const elapsedDays = countDaysBetween(setOn, today);
  if (elapsedDays <= 0) return 'Set today';
  return elapsedDays > incubationDays
    ? `Day ${elapsedDays}`
    : `Day ${elapsedDays} of ${incubationDays}`;
}

export function CountdownCard({ incubation }: { incubation: Incubation }): ReactNode {
  const today = useToday();
  const details = [formatProgress(incubation, today), getOffspringBreed(incubation)];
  return (
    <Card>
      <Column gap="sm" align="center">
        <IncubationRing incubation={incubation} size={128} />
        <Text variant="figure" align="center">
          {formatIncubationStatus(incubation, today)}
        </Text>
      </Column>
      <Text variant="caption" align="center">
        {joinDetails(details)}
      </Text>
      {getIncubationStage(incubation, today) === 'lockdown' && (
        <Notice title="In lockdown" message="Stop turning the eggs and leave them undisturbed." />
      )}
    </Card>
  );
}
