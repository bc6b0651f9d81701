import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { LocalDate } from '@/domain/dates';
import { getExpectedHatchDate, getLockdownDate } from '@/domain/incubation';
import type { Incubation } from '@/domain/schemas/chicks';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

interface DateRowProps {
  title: string;
  date: LocalDate;
  isReached: boolean;
}

function DateRow({ title, date, isReached }: DateRowProps): ReactNode {
  const icon = (
    <Icon source={isReached ? CircleCheck : Circle} color={isReached ? 'success' : 'textMuted'} />
  );
  return <ListRow leading={icon} title={title} value={formatDate(date)} />;
}

export function IncubationDatesCard({ incubation }: { incubation: Incubation }): ReactNode {
  const today = useToday();
  const { setOn, endedOn, hatchedCount } = incubation;
  const lockdownDate = getLockdownDate(incubation);
  return (
    <Card title="Dates">
      <DateRow title="Set" date={setOn} isReached />
      {endedOn === null ? (
        <>
          <DateRow title="Lockdown" date={lockdownDate} isReached={today >= lockdownDate} />
          <DateRow title="Hatch due" date={getExpectedHatchDate(incubation)} isReached={false} />
        </>
      ) : (
        <DateRow title={hatchedCount ? 'Hatched' : 'Ended'} date={endedOn} isReached />
      )}
    </Card>
  );
}
