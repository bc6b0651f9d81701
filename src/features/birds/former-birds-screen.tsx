import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/list-screen';

import { AdBanner } from '../premium/ad-banner';
import { BirdCard } from './bird-card';
import { useFormerBirds } from './use-former-birds';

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
