import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from './theme';

interface IconProps {
  /** The default export of `lucide-react-native/icons/<name>`. */
  source: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control that contains it provides the accessible name. */
export function Icon({ source: Source, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
}
