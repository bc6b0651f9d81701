import type { ReactNode } from 'react';

import type { DateRange } from '@/domain/dates';
import { previewSpread } from '@/store/commands/missed-days';
import { useDays, useStore } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatCount, formatDate } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useSpreadActions } from './use-spread-actions';

/** Lists the collections in `range` that follow days without an entry. */
export function SpreadOffersCard({
  flockId,
  range,
}: {
  flockId: string;
  range: DateRange;
}): ReactNode {
  const store = useStore();
  const { applySpread } = useSpreadActions();
  const offers = useDays('eggDays', { flockId, range })
    .map((day) => ({ day, missedDayCount: previewSpread(store, day).length - 1 }))
    .filter(({ missedDayCount }) => missedDayCount > 0);
  if (offers.length === 0) return null;

  return (
    <Card title="Collected after a gap">
      <Text variant="caption">
        Spreading shares uncredited eggs with the days you missed. The sum stays the same.
      </Text>
      {offers.map(({ day, missedDayCount }) => (
        <Row key={day.date}>
          <Column fill>
            <Text variant="strong">
              {formatCount(day.total, 'egg')} on {formatDate(day.date)}
            </Text>
            <Text variant="caption">After {formatCount(missedDayCount, 'missed day')}</Text>
          </Column>
          <Button
            label="Spread"
            aria-label={`Spread the eggs of ${formatDate(day.date)}`}
            variant="secondary"
            onPress={() => applySpread(day)}
          />
        </Row>
      ))}
    </Card>
  );
}
