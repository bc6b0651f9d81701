import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { getLayingChange } from '@/domain/laying/summary';
import type { TimelineDay } from '@/domain/laying/timeline';
import { formatPercentage } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { YEAR_DAYS } from './chart-period';

/** A smaller change rounds to 0%. */
const MIN_VISIBLE_CHANGE = 0.005;

const DIRECTION_ICONS = {
  up: <Icon source={TrendingUp} color="success" size={16} />,
  down: <Icon source={TrendingDown} color="warning" size={16} />,
  level: <Icon source={MoveRight} color="textMuted" size={16} />,
};

function getDirection(change: number): keyof typeof DIRECTION_ICONS {
  if (Math.abs(change) < MIN_VISIBLE_CHANGE) return 'level';
  return change > 0 ? 'up' : 'down';
}

function describeChange(change: number, dayCount: number): string {
  const previousPeriod = dayCount === YEAR_DAYS ? 'the year before' : `the ${dayCount} days before`;
  if (change === Infinity) return `Up from none in ${previousPeriod}`;
  if (getDirection(change) === 'level') return `Level with ${previousPeriod}`;
  return `${change > 0 ? 'Up' : 'Down'} ${formatPercentage(Math.abs(change))} on ${previousPeriod}`;
}

interface PeriodChangeProps {
  previous: readonly TimelineDay[];
  current: readonly TimelineDay[];
}

/** Renders nothing if either period has no counted day. */
export function PeriodChange({ previous, current }: PeriodChangeProps): ReactNode {
  const change = getLayingChange(previous, current);
  if (change === null) return null;
  return (
    <Row>
      {DIRECTION_ICONS[getDirection(change)]}
      <Text variant="label">{describeChange(change, current.length)}</Text>
    </Row>
  );
}
