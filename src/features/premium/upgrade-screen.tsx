import { useNavigation } from 'expo-router';
import Bird from 'lucide-react-native/icons/bird';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { STANDARD_BIRD_LIMIT } from '@/domain/limits';
import { useServices } from '@/services/services';
import { useIsPremium } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { PremiumHero } from './premium-hero';
import { PurchaseOptions } from './purchase-options';

const BENEFITS = [
  {
    icon: Bird,
    title: 'As many birds as you like',
    subtitle: `Standard has room for ${STANDARD_BIRD_LIMIT} birds in care.`,
  },
  {
    icon: ChartColumn,
    title: 'The whole laying year',
    subtitle: 'The 1-year chart, a heat map, and this year against earlier ones.',
  },
  {
    icon: Sparkles,
    title: 'A year card to share',
    subtitle: 'Eggs, hens, best day and cost per egg.',
  },
  { icon: MegaphoneOff, title: 'No ads', subtitle: 'Just you and your flock.' },
];

function UpgradeOffer(): ReactNode {
  const { purchases } = useServices();
  return (
    <>
      {purchases ? (
        <PurchaseOptions purchases={purchases} />
      ) : (
        <Notice title="Purchases aren’t available in this build" />
      )}
      <Text variant="caption" align="center">
        Your records, reminders, import, export and backups are always free.
      </Text>
    </>
  );
}

export function UpgradeScreen(): ReactNode {
  const isPremium = useIsPremium();
  const navigation = useNavigation();
  return (
    <Screen title={isPremium ? 'Premium' : 'Upgrade'}>
      <PremiumHero headline={isPremium ? 'It’s all yours' : 'Room for every hen'} />
      <Card>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </Card>
      {isPremium ? <Button label="Done" onPress={() => navigation.goBack()} /> : <UpgradeOffer />}
    </Screen>
  );
}
