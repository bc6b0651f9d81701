import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isInCare } from '@/domain/birds';
import type { Bird } from '@/domain/schemas/bird';
import { useRecords, useSettings } from '@/store/hooks';
import { EmptyState } from '@/ui/empty-state';
import { formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useOpenScreen } from '../common/use-open-screen';
import { AdBanner } from '../premium/ad-banner';
import { BirdCard } from './bird-card';

/** Returns the sold, missing and deceased birds of the active flock. */
function useFormerBirds(): Bird[] {
  const { activeFlockId } = useSettings();
  return useRecords('birds').filter(
    (bird) => bird.flockId === activeFlockId && !isInCare(bird.status),
  );
}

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

export function FormerBirdsScreen(): ReactNode {
  const birds = useFormerBirds();
  return (
    <ListScreen
      title="No longer here"
      items={birds}
      renderItem={(bird) => <BirdCard bird={bird} />}
      emptyState={
        <EmptyState
          icon={Feather}
          title="Everyone is home"
          message="Birds you mark as sold, missing or deceased keep their pages here."
        />
      }
      footer={<AdBanner />}
    />
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: SPACING.xs } });
