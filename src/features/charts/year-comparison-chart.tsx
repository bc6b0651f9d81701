import type { ReactNode } from 'react';

import { getYear, isInRange } from '@/domain/dates';
import type { Bucket } from '@/domain/laying/buckets';
import { ChartViewer } from '@/ui/chart/chart-viewer';
import { Legend, LegendItem, LineSwatch } from '@/ui/chart/legend';
import { LineMark, type LineStyle } from '@/ui/chart/line-mark';
import { listEvenPositions, Plot } from '@/ui/chart/plot';
import type { Panel } from '@/ui/chart/plot-panel';
import type { Reading } from '@/ui/chart/reading-list-sheet';
import { createCountAxis } from '@/ui/chart/value-axis';
import { formatDate, formatNumber, joinDetails } from '@/ui/format';
import { useToday } from '@/ui/use-today';

import { formatEggsPerDay } from './chart-text';
import { listMonthLabels } from './date-axis';

/** The first style is the current year's. */
const LINE_STYLES: readonly LineStyle[] = [
  { color: 'bar', hasDots: true },
  { color: 'info' },
  { color: 'uncredited', dashPattern: [5, 5] },
  { color: 'success', dashPattern: [0.5, 4] },
];

export const MAX_EARLIER_YEARS = LINE_STYLES.length - 1;

interface YearComparisonChartProps {
  /** The current year, then at most `MAX_EARLIER_YEARS` earlier ones. */
  years: readonly number[];
  /** Must include every month of each of `years`. */
  months: readonly Bucket[];
}

export function YearComparisonChart({ years, months }: YearComparisonChartProps): ReactNode {
  const today = useToday();
  const listMonths = (year: number): Bucket[] =>
    months.filter(({ start }) => getYear(start) === year);
  const currentMonths = listMonths(getYear(today));
  const lines = years.map((year, index) => ({
    year,
    style: LINE_STYLES[index]!,
    values: listMonths(year).map((month) => month.eggsPerDay),
  }));

  const panel: Panel = {
    title: 'Eggs a day',
    height: 170,
    axis: createCountAxis(lines.flatMap(({ values }) => values).map((value) => value ?? 0)),
    // The order is reversed to draw the current year on top.
    renderMarks: (scales) =>
      lines
        .map(({ year, style, values }) => (
          <LineMark key={year} values={values} {...style} {...scales} />
        ))
        .reverse(),
  };

  function describeMonth(month: Bucket): Reading {
    const earlierValues = lines.slice(1).map(({ year, values }) => {
      const value = values[currentMonths.indexOf(month)];
      return typeof value === 'number' ? `${formatNumber(value, 1)} in ${year}` : undefined;
    });
    const missingValue = month.start > today ? 'still to come' : 'no entry';
    return {
      title: formatDate(month.start, 'monthYear'),
      value: month.eggsPerDay === null ? missingValue : formatEggsPerDay(month.eggsPerDay),
      subtitle: joinDetails(earlierValues),
    };
  }

  return (
    <ChartViewer
      listTitle="Year against year"
      itemName="month of the year"
      items={currentMonths}
      initialIndex={currentMonths.findIndex((month) => isInRange(today, month))}
      describeItem={describeMonth}
      renderChart={(selection) => (
        <>
          <Plot
            label="Eggs a day in each month, year against year, line chart"
            positions={listEvenPositions(currentMonths.length)}
            axisLabels={listMonthLabels(currentMonths)}
            panels={[panel]}
            {...selection}
          />
          <Legend>
            {lines.map(({ year, style }) => (
              <LegendItem key={year} label={String(year)}>
                <LineSwatch {...style} />
              </LegendItem>
            ))}
          </Legend>
        </>
      )}
    />
  );
}
