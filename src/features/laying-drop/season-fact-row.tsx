import Snowflake from 'lucide-react-native/icons/snowflake';
import Sunset from 'lucide-react-native/icons/sunset';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactNode } from 'react';

import { COLD_THRESHOLD_C, HEAT_THRESHOLD_C, type SeasonFact } from '@/domain/laying/season-facts';
import type { TemperatureUnit } from '@/domain/schemas/settings';
import { useSettings } from '@/store/hooks';
import { formatCount, formatDate, formatDateRange, formatTemperature } from '@/ui/format';
import { ListRow } from '@/ui/list-row';

import { formatHours } from '../charts/chart-text';

const FACT_HEADINGS = {
  shorteningDays: { icon: Sunset, title: 'Shortening days' },
  shortDays: { icon: Sunset, title: 'Short days' },
  heat: { icon: ThermometerSun, title: 'Hot weather' },
  cold: { icon: Snowflake, title: 'Cold weather' },
};

function describeFact(fact: SeasonFact, unit: TemperatureUnit): string {
  switch (fact.type) {
    case 'shorteningDays':
      return `Daylight fell from ${formatHours(fact.startHours)} on ${formatDate(fact.range.start)} to ${formatHours(fact.endHours)} on ${formatDate(fact.range.end)}`;
    case 'shortDays':
      return `${formatHours(fact.hours)} of daylight on ${formatDate(fact.date)}`;
    case 'heat':
      return `${formatDateRange(fact.range)}: ${formatCount(fact.dayCount, 'day')} at ${formatTemperature(HEAT_THRESHOLD_C, unit)} or above, highest ${formatTemperature(fact.extremeC, unit)}`;
    case 'cold':
      return `${formatDateRange(fact.range)}: ${formatCount(fact.dayCount, 'night')} at ${formatTemperature(COLD_THRESHOLD_C, unit)} or below, lowest ${formatTemperature(fact.extremeC, unit)}`;
  }
}

export function SeasonFactRow({ fact }: { fact: SeasonFact }): ReactNode {
  const { tempUnit } = useSettings();
  return <ListRow {...FACT_HEADINGS[fact.type]} subtitle={describeFact(fact, tempUnit)} />;
}
