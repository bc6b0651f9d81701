import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import type { ParsedDate } from '@/formats/spreadsheet/sheet';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const LEADING_DATE_COUNT = 3;

/** Shows the first few dates and the last one, as written and as read. */
export function DatesCard({ parsedDates }: { parsedDates: readonly ParsedDate[] }): ReactNode {
  if (parsedDates.length === 0) return null;
  const shownDates = new Set([
    ...parsedDates.slice(0, LEADING_DATE_COUNT),
    ...parsedDates.slice(-1),
  ]);
  return (
    <Card title="Dates" detail="As written, and as read">
      {[...shownDates].map(({ cell, date }, index) => (
        <Row key={index}>
          <Column fill>
            <Text color="textMuted">{cell}</Text>
          </Column>
          <Icon source={ArrowRight} color="textMuted" size={16} />
          <Column fill>
            <Text variant="strong" align="right">
              {formatDate(date, 'dayMonthYear')}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
