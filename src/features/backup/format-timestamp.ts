import { lightFormat } from 'date-fns/lightFormat';

import { toLocalDate } from '@/domain/dates';
import { formatDate } from '@/ui/format';
import { formatTime } from '@/ui/format-time';

/** Formats an ISO `timestamp` in device time, as "10 Jun at 09:30". */
export function formatTimestamp(timestamp: string): string {
  const instant = new Date(timestamp);
  return `${formatDate(toLocalDate(instant))} at ${formatTime(lightFormat(instant, 'HH:mm'))}`;
}
