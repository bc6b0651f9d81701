import type { ReactNode } from 'react';

import { getToday, getYear, isLocalDate } from '@/domain/dates';
import type { DateOrderDetection } from '@/formats/spreadsheet/date-order';
import { formatDateFields, parseDate, type DateOrder } from '@/formats/spreadsheet/parse-date';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/form/choice-field';
import { FORMAT_LOCALE, formatDate } from '@/ui/format';
import { Text } from '@/ui/text';

const MONTH_FIRST_LOCALES = ['en', 'en-US', 'en-CA', 'en-PH', 'en-PR'];
const REGION_ORDERS: readonly DateOrder[] = MONTH_FIRST_LOCALES.includes(FORMAT_LOCALE)
  ? ['monthFirst', 'dayFirst', 'yearFirst']
  : ['dayFirst', 'monthFirst', 'yearFirst'];

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface DateOrderCardProps {
  detection: DateOrderDetection;
  value: DateOrder | undefined;
  onChange(order: DateOrder | undefined): void;
}

function formatReading(text: string, order: DateOrder): string {
  const fields = parseDate(text)?.[order];
  const date = fields ? formatDateFields(fields, getYear(getToday())) : '';
  if (!isLocalDate(date)) return 'a mistake';
  return formatDate(date, fields?.year ? 'dayMonthYear' : 'dayMonth');
}

/** Asks for the order of day and month. Renders nothing if the dates have one reading. */
export function DateOrderCard({ detection, value, onChange }: DateOrderCardProps): ReactNode {
  const orders = REGION_ORDERS.filter((order) => detection.orders.includes(order));
  if (orders.length < 2) return null;
  const readings = orders.map((order) => formatReading(detection.exampleText, order));
  return (
    <Card
      title={orders.includes('yearFirst') ? 'How are the dates written?' : 'Day or month first?'}
    >
      <Text color="textMuted">{`“${detection.exampleText}” could be ${readings.join(' or ')}.`}</Text>
      <ChoiceChips
        label="Date order"
        options={orders.map((order) => ({ value: order, label: ORDER_LABELS[order] }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
