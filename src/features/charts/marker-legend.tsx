import type { ReactNode } from 'react';

import type { Bucket } from '@/domain/laying/buckets';
import { BarSwatch, Legend, LegendItem } from '@/ui/chart/legend';
import { toOptions } from '@/ui/options';

const MARKERS = toOptions({ zero: '0 eggs', noEntry: 'No entry', spread: 'Spread', away: 'Away' });

/** Explains the markers that occur in `buckets`. */
export function MarkerLegend({ buckets }: { buckets: readonly Bucket[] }): ReactNode {
  const markers = MARKERS.filter(({ value }) => buckets.some((bucket) => bucket.kind === value));
  if (markers.length === 0) return null;
  return (
    <Legend>
      {markers.map(({ value, label }) => (
        <LegendItem key={value} label={label}>
          <BarSwatch kind={value} />
        </LegendItem>
      ))}
    </Legend>
  );
}
