import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EggShape } from '@/ui/egg-shape';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { EGG_SHELL_COLORS, SPACING, useColors } from '@/ui/theme';

export function PremiumHero({ headline }: { headline: string }): ReactNode {
  const colors = useColors();
  const eggs = [
    { fill: EGG_SHELL_COLORS.green, height: 40, rotate: '-18deg' },
    { fill: EGG_SHELL_COLORS.brown, height: 54, rotate: '-9deg' },
    { fill: colors.primary, height: 78, rotate: '0deg' },
    { fill: EGG_SHELL_COLORS.blue, height: 54, rotate: '9deg' },
    { fill: EGG_SHELL_COLORS.darkBrown, height: 40, rotate: '18deg' },
  ];
  return (
    <Column gap="sm" align="center" style={{ paddingBottom: SPACING.xs }}>
      <Row gap="xs" align="flex-end">
        {eggs.map(({ fill, height, rotate }) => (
          <View key={fill} style={{ transform: [{ rotate }] }}>
            <EggShape fill={fill} height={height} />
          </View>
        ))}
      </Row>
      <Text variant="figure" align="center" role="heading" aria-level={2}>
        {headline}
      </Text>
    </Column>
  );
}
