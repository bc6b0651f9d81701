import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/ui/theme';

export function ChickIllustration({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const lineProps = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Circle cx={32} cy={32} r={32} fill={colors.chip} />
      <Path d="M27 46v7h3M35 46v7h3" stroke={colors.bar} strokeLinejoin="round" {...lineProps} />
      <Path d="m45 20 7 3.5-7 3Z" fill={colors.bar} />
      <Path d="M13 28c5 3 10 2 15-1h16c6 10 1 21-13 21-11 0-18-8-18-20Z" fill={colors.primary} />
      <Circle cx={37} cy={23} r={10} fill={colors.primary} />
      <Path d="m36 14-2-4M38 14l1-4" stroke={colors.primary} {...lineProps} />
      <Path d="M22 35c2 6 10 7 13 1" stroke={colors.bar} {...lineProps} />
      <Circle cx={40.5} cy={21} r={1.6} fill={colors.onPrimary} />
    </Svg>
  );
}
