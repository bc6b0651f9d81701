import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { getDayOfMonth, type LocalDate } from '@/domain/dates';
import type { Bucket } from '@/domain/laying/buckets';

import { formatDate, formatNumber } from '../format';
import { ChartLabel } from './chart-label';
import { ChartSurface, type SurfaceTap } from './chart-surface';
import type { ChartSelection } from './chart-viewer';
import { HeatCell } from './heat-cell';

const MONTH_AXIS_WIDTH = 34;
const DAY_AXIS_HEIGHT = 20;
const ROW_HEIGHT = 17;
const CELL_GAP = 1.5;
const COLUMN_COUNT = 31;
const LABELED_DAYS = [1, 10, 20, 30];

interface HeatMapProps extends ChartSelection {
  /** The accessible name. */
  label: string;
  /** One bucket per day, from 1 January. */
  days: readonly Bucket[];
  maxEggCount: number;
}

function getColumnWidth(width: number): number {
  return (width - MONTH_AXIS_WIDTH - CELL_GAP) / COLUMN_COUNT;
}

function getColumnX(dayOfMonth: number, width: number): number {
  return MONTH_AXIS_WIDTH + (dayOfMonth - 0.5) * getColumnWidth(width);
}

function getRowY(date: LocalDate): number {
  return DAY_AXIS_HEIGHT + (Number(date.slice(5, 7)) - 0.5) * ROW_HEIGHT;
}

function getCellCenter(date: LocalDate, width: number): { x: number; y: number } {
  return { x: getColumnX(getDayOfMonth(date), width), y: getRowY(date) };
}

/** A row for each month and a column for each day of the month. A tap selects the nearest day. */
export function HeatMap({
  label,
  days,
  maxEggCount,
  selectedIndex,
  onSelect,
}: HeatMapProps): ReactNode {
  const monthStarts = days.map((day) => day.start).filter((date) => date.endsWith('-01'));
  const height = DAY_AXIS_HEIGHT + monthStarts.length * ROW_HEIGHT + CELL_GAP;

  function selectNearestDay(tap: SurfaceTap): void {
    const distances = days
      .map((day) => getCellCenter(day.start, tap.width))
      .map(({ x, y }) => Math.hypot(x - tap.x, y - tap.y));
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  function renderContent(width: number): ReactNode {
    return (
      <>
        <Svg width={width} height={height}>
          {days.map(({ start, kind, eggCount }, index) => (
            <HeatCell
              key={start}
              kind={kind}
              intensity={eggCount / maxEggCount}
              {...getCellCenter(start, width)}
              width={getColumnWidth(width) - CELL_GAP}
              height={ROW_HEIGHT - CELL_GAP}
              isSelected={index === selectedIndex}
            />
          ))}
        </Svg>
        {LABELED_DAYS.map((day) => (
          <ChartLabel
            key={day}
            x={getColumnX(day, width)}
            y={DAY_AXIS_HEIGHT / 2}
            text={formatNumber(day)}
          />
        ))}
        {monthStarts.map((date) => (
          <ChartLabel
            key={date}
            x={0}
            y={getRowY(date)}
            anchor="start"
            text={formatDate(date, 'month')}
          />
        ))}
      </>
    );
  }

  return (
    <ChartSurface
      label={label}
      height={height}
      onTap={selectNearestDay}
      renderContent={renderContent}
    />
  );
}
