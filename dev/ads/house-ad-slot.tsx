import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useOpenScreen } from '@/features/common/use-open-screen';
import type { AdSlot } from '@/services/ads';
import { Badge } from '@/ui/badge';
import { EGG_PATH } from '@/ui/egg-path';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStylesHook, EGG_SHELL_COLORS, RADIUS, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const HEADLINE = 'Feather your nest';
const MESSAGE = 'Pay once and this banner goes.';

function NestIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={56} height={44} viewBox="0 0 64 50">
      <Path d={EGG_PATH} fill={EGG_SHELL_COLORS.brown} transform="translate(3 11) rotate(-16)" />
      <Path d={EGG_PATH} fill={EGG_SHELL_COLORS.blue} transform="translate(38 4) rotate(16)" />
      <Path d={EGG_PATH} fill={colors.primary} transform="translate(20 3)" />
      <Path d="M2 26q30 8 60 0c-1 15-13 23-30 23S3 41 2 26Z" fill={colors.bar} />
      <Path
        d="M10 34q14 5 30 3M24 43q16 1 29-7"
        fill="none"
        stroke={EGG_SHELL_COLORS.cream}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function HouseBanner(): ReactNode {
  const styles = useStyles();
  const openScreen = useOpenScreen();
  return (
    <Touchable
      label={`Ad: ${HEADLINE}. ${MESSAGE}`}
      onPress={() => openScreen('/upgrade')}
      style={styles.banner}
    >
      <Row gap="md">
        <NestIllustration />
        <Column fill>
          <Text variant="strong">{HEADLINE}</Text>
          <Text variant="caption">{MESSAGE}</Text>
        </Column>
        <Badge label="Ad" />
      </Row>
    </Touchable>
  );
}

export const houseAdSlot: AdSlot = { Banner: HouseBanner };

const useStyles = createStylesHook((colors) => ({
  banner: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
