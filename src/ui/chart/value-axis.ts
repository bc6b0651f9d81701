import { scaleLinear } from 'd3-scale';

/** The ticks are in ascending order. The first is `min` and the last is `max`. */
export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

interface ValueAxisOptions {
  /** The approximate number of intervals. */
  intervalCount: number;
  /** The smallest interval between ticks, as a power of ten. */
  minStep: number;
}

/** Returns an axis with round ticks that covers every one of `values`. */
export function createValueAxis(
  values: readonly number[],
  { intervalCount, minStep }: ValueAxisOptions,
): ValueAxis {
  const lowest = Math.floor(Math.min(...values) / minStep);
  const highest = Math.max(Math.ceil(Math.max(...values) / minStep), lowest + 1);
  const tickCount = Math.min(intervalCount, highest - lowest);
  const ticks = scaleLinear([lowest, highest], [0, 1])
    .nice(tickCount)
    .ticks(tickCount)
    .map((tick) => tick * minStep);
  return { min: Math.min(...ticks), max: Math.max(...ticks), ticks };
}

/** Returns an axis of whole numbers from 0 to at least 2. */
export function createCountAxis(values: readonly number[]): ValueAxis {
  return createValueAxis([0, 2, ...values], { intervalCount: 4, minStep: 1 });
}

/** Returns an axis whose only ticks are the whole numbers that enclose `values`. */
export function createExtentAxis(values: readonly number[]): ValueAxis {
  const min = Math.floor(Math.min(...values));
  const max = min + Math.max(1, Math.ceil(Math.max(...values) - min));
  return { min, max, ticks: [min, max] };
}
