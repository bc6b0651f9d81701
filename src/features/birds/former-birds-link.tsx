import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useOpenScreen } from '../common/use-open-screen';
import { useFormerBirds } from './use-former-birds';

export function FormerBirdsLink(): ReactNode {
  const openScreen = useOpenScreen();
  const birdCount = useFormerBirds().length;
  if (birdCount === 0) return null;
  const label = `No longer here (${formatNumber(birdCount)})`;
  return (
    <Touchable label={label} onPress={() => openScreen('/former-birds')} style={styles.link}>
      <Row justify="space-between">
        <Text color="textMuted">{label}</Text>
        <Icon source={ChevronRight} color="textMuted" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: SPACING.xs } });
