import { scaleLinear } from 'd3-scale';
import type { PropsWithChildren, ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { BucketKind } from '@/domain/laying/buckets';

import { formatCount } from '../format';
import { Row } from '../layout';
import { Text } from '../text';
import { BarMark } from './bar-mark';
import { HeatCell } from './heat-cell';
import { LineMark, type LineStyle } from './line-mark';

const SWATCH_SIZE = 12;
const LINE_SWATCH_WIDTH = 26;
const LINE_SWATCH_INSET = 4;

/** `children` is the swatch. */
export function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Row gap="xs">
      {children}
      <Text variant="small">{label}</Text>
    </Row>
  );
}

export function Legend({ children }: PropsWithChildren): ReactNode {
  return (
    <Row aria-hidden gap="md" justify="center" wrap>
      {children}
    </Row>
  );
}

export function BarSwatch({ kind }: { kind: BucketKind }): ReactNode {
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
      <BarMark kind={kind} x={SWATCH_SIZE / 2} top={0} bottom={SWATCH_SIZE - 1} width={8} />
    </Svg>
  );
}

export function LineSwatch(style: LineStyle): ReactNode {
  return (
    <Svg width={LINE_SWATCH_WIDTH} height={SWATCH_SIZE}>
      <LineMark
        {...style}
        values={[0, 0]}
        getX={scaleLinear([LINE_SWATCH_INSET, LINE_SWATCH_WIDTH - LINE_SWATCH_INSET])}
        getY={() => SWATCH_SIZE / 2}
      />
    </Svg>
  );
}

export function HeatLegend({ maxEggCount }: { maxEggCount: number }): ReactNode {
  const eggCounts = new Set([0, 1 / 3, 2 / 3, 1].map(scaleLinear().rangeRound([1, maxEggCount])));
  const bounds = {
    x: SWATCH_SIZE / 2,
    y: SWATCH_SIZE / 2,
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
  };
  return (
    <Legend>
      {[...eggCounts].map((eggCount) => (
        <LegendItem key={eggCount} label={formatCount(eggCount, 'egg')}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            <HeatCell kind="eggs" intensity={eggCount / maxEggCount} {...bounds} />
          </Svg>
        </LegendItem>
      ))}
    </Legend>
  );
}
