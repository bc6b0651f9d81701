import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { getYear, getYearRange, listYearsDescending } from '@/domain/dates';
import { groupIntoBuckets } from '@/domain/laying/buckets';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { useTimeline } from './use-timeline';
import { MAX_EARLIER_YEARS, YearComparisonChart } from './year-comparison-chart';

const DEFAULT_EARLIER_YEARS = 2;

export function YearComparisonCard({
  flockId,
  firstYear,
}: {
  flockId: string;
  firstYear: number;
}): ReactNode {
  const currentYear = getYear(useToday());
  const earlierYears = listYearsDescending(firstYear, currentYear - 1);
  const [selectedYears, setSelectedYears] = useState(earlierYears.slice(0, DEFAULT_EARLIER_YEARS));
  const years = [currentYear, ...earlierYears.filter((year) => selectedYears.includes(year))];
  const timeline = useTimeline(flockId, {
    start: getYearRange(Math.min(...years)).start,
    end: getYearRange(currentYear).end,
  });
  const months = useMemo(() => groupIntoBuckets(timeline, 'month'), [timeline]);

  /** At the limit, a new selection replaces the least recent one. */
  function toggleYear(year: number): void {
    if (selectedYears.includes(year)) {
      setSelectedYears(selectedYears.filter((selectedYear) => selectedYear !== year));
    } else {
      setSelectedYears([year, ...selectedYears].slice(0, MAX_EARLIER_YEARS));
    }
  }

  return (
    <Card title="Year against year" testID="year-comparison">
      {earlierYears.length === 0 && (
        <Text variant="caption">From next January you can compare one year with another here.</Text>
      )}
      {earlierYears.length > 1 && (
        <ScrollView horizontal>
          <Row role="group" aria-label="Years to compare">
            {earlierYears.map((year) => (
              <Chip
                key={year}
                role="checkbox"
                label={String(year)}
                isSelected={selectedYears.includes(year)}
                onPress={() => toggleYear(year)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
      <YearComparisonChart years={years} months={months} />
    </Card>
  );
}
