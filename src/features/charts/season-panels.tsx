import type { Temperatures } from '@/domain/laying/buckets';
import type { TemperatureUnit } from '@/domain/schemas/settings';
import { convertFromCelsius } from '@/domain/units';
import { AreaMark } from '@/ui/chart/area-mark';
import { LineMark } from '@/ui/chart/line-mark';
import type { Panel } from '@/ui/chart/plot-panel';
import { createExtentAxis } from '@/ui/chart/value-axis';

import type { SeasonBucket } from './use-season-buckets';

function createDaylightPanel(buckets: readonly SeasonBucket[]): Panel | null {
  const hours = buckets.flatMap((bucket) => bucket.daylightHours ?? []);
  if (hours.length === 0) return null;
  const axis = createExtentAxis(hours);
  return {
    title: 'Daylight, hours',
    height: 62,
    axis,
    renderMarks: (scales) => (
      <>
        <AreaMark
          upperValues={hours}
          lowerValues={hours.map(() => axis.min)}
          color="primary"
          {...scales}
        />
        <LineMark values={hours} color="bar" {...scales} />
      </>
    ),
  };
}

function createTemperaturePanel(
  buckets: readonly SeasonBucket[],
  unit: TemperatureUnit,
): Panel | null {
  function listDegrees(field: keyof Temperatures): (number | null)[] {
    return buckets.map(
      ({ temperatures }) => temperatures && convertFromCelsius(temperatures[field], unit),
    );
  }

  const highs = listDegrees('highC');
  const lows = listDegrees('lowC');
  const recordedDegrees = [...highs, ...lows].filter((degrees) => degrees !== null);
  if (recordedDegrees.length === 0) return null;
  return {
    title: `High and low, °${unit}`,
    height: 76,
    axis: createExtentAxis(recordedDegrees),
    renderMarks: (scales) => (
      <>
        <AreaMark upperValues={highs} lowerValues={lows} color="uncredited" {...scales} />
        <LineMark values={highs} color="warning" {...scales} />
        <LineMark values={lows} color="info" {...scales} />
      </>
    ),
  };
}

/** Returns the panels above the egg bars. A panel without data is omitted. */
export function createSeasonPanels(
  buckets: readonly SeasonBucket[],
  unit: TemperatureUnit,
): Panel[] {
  return [createDaylightPanel(buckets), createTemperaturePanel(buckets, unit)].filter(
    (panel) => panel !== null,
  );
}
