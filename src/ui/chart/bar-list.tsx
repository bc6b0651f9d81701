import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../breakpoints';
import { formatNumber } from '../format';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { useColors, type ColorName } from '../theme';

/** The width of the longest bar. The rest of its row is reserved for the value. */
const MAX_BAR_PERCENTAGE = 72;

export interface BarListItem {
  name: string;
  value: number;
  color: ColorName;
}

/** Horizontal bars. Each shows its name and value as text, so the list needs no readout. */
export function BarList({
  label,
  items,
}: {
  label: string;
  items: readonly BarListItem[];
}): ReactNode {
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const maxValue = Math.max(1, ...items.map((item) => item.value));
  return (
    <Column role="list" aria-label={label} gap="md">
      {items.map(({ name, value, color }, index) => (
        <Row
          key={index}
          wrap={isStacked}
          accessible
          role="listitem"
          aria-label={`${name} ${formatNumber(value)}`}
        >
          <Text variant="caption" color="text" style={isStacked ? styles.stackedName : styles.name}>
            {name}
          </Text>
          <Row fill wrap style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(value / maxValue) * MAX_BAR_PERCENTAGE}%`,
                  backgroundColor: colors[color],
                },
              ]}
            />
            <Text variant="label">{formatNumber(value)}</Text>
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { width: '34%' },
  stackedName: { width: '100%' },
  track: { rowGap: 0 },
  bar: { height: 16, minWidth: 2, borderRadius: 5 },
});
